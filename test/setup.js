// Without the library's own mock, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

jest.useFakeTimers();
