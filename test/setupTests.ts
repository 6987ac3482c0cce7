import { configure } from '@testing-library/react-native';

// Time is faked, so this bounds simulated time and does not depend on the machine's speed.
configure({ asyncUtilTimeout: 3000 });

afterEach(() => {
  jest.restoreAllMocks();
});
