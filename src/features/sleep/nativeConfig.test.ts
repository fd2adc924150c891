import { execFileSync } from 'node:child_process';

type ManifestEntry = { $: Record<string, string> };

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
const { ios, android } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;

function findPermission(name: string) {
  const entries: ManifestEntry[] = manifest['uses-permission'];
  return entries.find((entry) => entry.$['android:name'] === `android.permission.${name}`)?.$;
}

test('the iOS configuration has background audio', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
});

test('the iOS configuration has no microphone', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('the Android configuration has background audio', () => {
  const services: ManifestEntry[] = manifest.application[0].service;

  const serviceTypes = services.map((service) => service.$['android:foregroundServiceType']);

  expect(serviceTypes).toContain('mediaPlayback');
  expect(findPermission('FOREGROUND_SERVICE_MEDIA_PLAYBACK')).toBeDefined();
});

test('the Android configuration has no microphone', () => {
  expect(findPermission('RECORD_AUDIO')).toMatchObject({ 'tools:node': 'remove' });
  expect(findPermission('FOREGROUND_SERVICE_MICROPHONE')).toBeUndefined();
});
