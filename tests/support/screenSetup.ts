import { closeApp } from './app';
import { resetDevice, seoul } from './device';
import { setClock } from './stores';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The test renderer has no native views, so the sheet cannot find its scroll view, and says so.
const { warn } = console;
console.warn = (message, ...rest) => /scrollable node handle/.test(message) || warn(message, ...rest);

beforeEach(() => {
  setClock(seoul('03-10 08:30'));
  resetDevice();
  delete process.env.EXPO_PUBLIC_FEEDBACK_URL;
});

afterEach(closeApp);
