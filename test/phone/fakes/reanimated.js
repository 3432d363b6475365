import { jest } from '@jest/globals';

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// In Reanimated 4.6 that mock loads the native initializer, whose setCSSEventHandler call throws.
jest.mock('react-native-reanimated/src/initializers', () => ({ initializeReanimatedModule() {} }));
