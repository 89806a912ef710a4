import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Native modules are replaced by the mocks that their own packages publish.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// This package publishes no mock, and fails at import without its native module.
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

// Lazily loaded modules are transpiled while a query waits for them.
configure({ asyncUtilTimeout: 60_000 });
