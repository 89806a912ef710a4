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

// These packages publish no mock, and fail at import without their native modules.
jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return {
    WebView: class WebView extends View {
      postMessage() {}
      injectJavaScript() {}
    },
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// On Android, tentap warns from a timer that outlives the editor. Jest fails a run that logs after
// its last test.
const { warn } = console;
console.warn = (...args) => args[0] !== "Editor isn't ready yet" && warn(...args);

// Lazily loaded modules are transpiled while a query waits for them.
configure({ asyncUtilTimeout: 60_000 });
