import { act } from '@testing-library/react-native';

const callbacksById = new Map<number, () => void>();
let lastCallbackId = 0;

/** React Native's idle callbacks, which Jest lacks. They run only in `runIdleCallbacks`. */
export const fakeIdleCallbacks = {
  requestIdleCallback(callback: () => void) {
    lastCallbackId += 1;
    callbacksById.set(lastCallbackId, callback);
    return lastCallbackId;
  },
  cancelIdleCallback(callbackId: number) {
    callbacksById.delete(callbackId);
  },
};

export function countIdleCallbacks() {
  return callbacksById.size;
}

export async function runIdleCallbacks() {
  const callbacks = [...callbacksById.values()];
  callbacksById.clear();
  await act(async () => callbacks.forEach((callback) => callback()));
}
