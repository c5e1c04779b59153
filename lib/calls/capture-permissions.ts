import type { CallInput, CaptureDevice } from '@niblick/domain';

import type { WebRtc } from '@/lib/device/webrtc';

const CAPTURE_DEVICES: CaptureDevice[] = ['camera', 'microphone'];

type PermissionProblem = Extract<CallInput, { type: 'permission_required' | 'permission_denied' }>;

/** Returns null when both devices may be opened. Shows no system prompt unless `shouldPrompt`. */
export async function findPermissionProblem(
  webRtc: WebRtc,
  shouldPrompt: boolean,
): Promise<PermissionProblem | null> {
  const deniedDevices: CaptureDevice[] = [];
  for (const device of CAPTURE_DEVICES) {
    const permission = await webRtc.getPermission(device);
    if (permission === 'prompt' && !shouldPrompt) {
      return { type: 'permission_required' };
    }
    const isGranted =
      permission === 'prompt' ? await webRtc.requestPermission(device) : permission === 'granted';
    if (!isGranted) {
      deniedDevices.push(device);
    }
  }
  return deniedDevices.length > 0 ? { type: 'permission_denied', deniedDevices } : null;
}
