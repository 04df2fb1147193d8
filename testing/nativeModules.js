/* global jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Gesture-handler works without it, and its UI thread does not exist under Jest.
jest.mock('react-native-reanimated', () => ({}));
