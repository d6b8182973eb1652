import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

// Runs every config plugin, as `expo prebuild` would, and gives the native files as JSON.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: path.join(import.meta.dirname, '..'),
  encoding: 'utf8',
});
const { android, ios } = JSON.parse(output)._internal.modResults;

describe('the Android project', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissionsWhere = (holds) =>
    manifest['uses-permission']
      .filter(({ $ }) => holds($['tools:node']))
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  it('has eight widgets', () => {
    const widgets = application.receiver.filter((receiver) =>
      JSON.stringify(receiver).includes('APPWIDGET_UPDATE'),
    );
    expect(widgets).toHaveLength(8);
  });

  it('asks for exact alarms, and for no microphone or background location', () => {
    expect(permissionsWhere((node) => node !== 'remove').sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it.each(['ACCESS_FINE_LOCATION', 'MODIFY_AUDIO_SETTINGS'])(
    'strikes out %s, which a library declares',
    (permission) => {
      expect(permissionsWhere((node) => node === 'remove')).toContain(permission);
    },
  );

  it('is not mirrored in a right-to-left language', () => {
    const setting = android.strings.resources.string.find(
      ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
    );
    expect(setting._).toBe('false');
  });

  it('keeps its data out of cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('raises the storage limit', () => {
    const limit = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(Number(limit.value)).toBeGreaterThanOrEqual(100);
  });
});

describe('the iOS project', () => {
  it('explains only the permissions that it uses', () => {
    const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(explained.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('does not run in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});
