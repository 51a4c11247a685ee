// Replaces native code only. The app's own modules, device/ included, run unchanged.
import { rmSync } from 'node:fs';
import { configure } from '@testing-library/react-native';
import { rootDirectory } from './mocks/fileSystem';
import { resetSystem } from './mocks/system';
import { fetchFromPhone } from './network';
import { StreamingXMLHttpRequest } from './StreamingXMLHttpRequest';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-asset', () => require('./mocks/asset'));
jest.mock('expo-audio', () => require('./mocks/audio'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-file-system', () => require('./mocks/fileSystem'));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-image-manipulator', () => require('./mocks/imageManipulator'));
jest.mock('expo-image-picker', () => require('./mocks/imagePicker'));
jest.mock('expo-linking', () => require('./mocks/linking'));
jest.mock('expo-location', () => require('./mocks/location'));
jest.mock('expo-notifications', () => require('./mocks/notifications'));
jest.mock('expo-print', () => require('./mocks/print'));
jest.mock('expo-sharing', () => require('./mocks/sharing'));
jest.mock('expo-video', () => require('./mocks/video'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out under Jest, so FlashList is given the size of a screen and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 30 }),
}));

globalThis.fetch = fetchFromPhone;
globalThis.XMLHttpRequest = StreamingXMLHttpRequest;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(resetSystem);
afterAll(() => rmSync(rootDirectory, { recursive: true }));
