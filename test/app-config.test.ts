import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

// Introspection runs every config plugin, and yields the native files that a build would contain.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

it('enables the iOS background mode that Picture in Picture needs', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

it('enables Picture in Picture on the Android activity', () => {
  expect(manifest.application[0].activity[0].$['android:supportsPictureInPicture']).toBe('true');
});

it('declares only the iOS permissions that the app uses, each with its own reason', () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('video call'),
    NSLocalNetworkUsageDescription: expect.stringContaining('video call'),
    NSMicrophoneUsageDescription: expect.stringContaining('video call'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('profile picture'),
  });
});

it('declares only the Android permissions that the app uses', () => {
  const names = manifest['uses-permission']
    .filter((element: ManifestElement) => element.$['tools:node'] !== 'remove')
    .map((element: ManifestElement) =>
      element.$['android:name'].replace('android.permission.', ''),
    );

  expect(names.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('declares no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('uses the accent colour in the Android theme', () => {
  const theme = android.styles.resources.style.find(
    (element: ManifestElement) => element.$.name === 'AppTheme',
  );

  expect(theme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
});

it.each([
  ['colors', '#0B4F38'],
  ['colorsNight', '#9CCBA8'],
])('defines the Android accent colour in %s', (resourceName, expectedColor) => {
  expect(android[resourceName].resources.color).toContainEqual({
    $: { name: 'colorAccent' },
    _: expectedColor,
  });
});
