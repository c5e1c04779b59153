import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { fakeIdleCallbacks } from '@/test/fake-idle-callbacks';
import { FakeVideoPlayer } from '@/test/fake-video';
import { FakeWebSocket } from '@/test/fake-web-socket';
import { startTestClock } from '@/test/test-clock';

startTestClock();
setUpTests();

Object.assign(globalThis, { WebSocket: FakeWebSocket, ...fakeIdleCallbacks });
beforeEach(() => {
  FakeVideoPlayer.instances = [];
  FakeWebSocket.instances = [];
});

// The query cache throttles its writes with a timer that cannot be cancelled. Unreferenced, it does
// not keep a Jest worker from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// The first render of a screen also loads its modules.
configure({ asyncUtilTimeout: 30_000 });

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-video', () => jest.requireActual('@/test/fake-video').fakeVideoModule);

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup.js maps FlashList to an export that version 2.0 does not have, so only
// its layout measurements are mocked here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('@/test/fake-modal').FakeModal,
}));
