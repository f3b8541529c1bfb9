import { execFileSync } from 'node:child_process';

/** The native configuration that Expo's plugins generate from app.config.ts. */
function introspectNativeConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { infoPlist, manifest } = introspectNativeConfig();

it('asks only for the microphone on iOS', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
});

it('asks only for the network and audio on Android', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissionNames.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
  ]);
});

it('declares no background audio', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(manifest.application[0].service).toBeUndefined();
});

it('allows no plain http to the internet', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});
