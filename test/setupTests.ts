import { configure } from '@testing-library/react-native';

// Time is faked, so this bounds simulated time and does not depend on the machine's speed.
configure({ asyncUtilTimeout: 3000 });

// Each test starts at the configured time, with no timer left by the previous one.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});
