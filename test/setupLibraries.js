/* global jest */

// The measuring stand-ins that these libraries publish for Jest, where no layout is computed.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');
