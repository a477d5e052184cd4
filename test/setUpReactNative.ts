import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./adapters/libraryFakes/reactNativeFs'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/fakeBottomSheet'));
