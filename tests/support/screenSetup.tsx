// Replaces only what needs a native renderer. Device capabilities come in as stand-in services.
import 'expo-router/testing-library';
import 'react-native-gesture-handler/jestSetup';

// The router's testing library installs Reanimated's own mock, which this completes.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
  withRepeat: jest.fn((animation) => animation),
  cancelAnimation: jest.fn(),
}));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.requireActual('./systemColorScheme').useSystemColorScheme,
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../app.json').expo },
}));

// A warning or an error in the log fails the test, and so does any other output.
const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

beforeEach(() => {
  jest.clearAllMocks();
  CONSOLE_METHODS.forEach((method) => jest.spyOn(console, method).mockImplementation());
});

afterEach(() => {
  expect(CONSOLE_METHODS.flatMap((method) => jest.mocked(console[method]).mock.calls)).toEqual([]);
});
