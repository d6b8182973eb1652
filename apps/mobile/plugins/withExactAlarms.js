const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without exact alarms, Android may ring an alert an hour late. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const declared = mod.modResults.manifest['uses-permission'];
    const names = declared.map(({ $ }) => $['android:name']);
    const missing = PERMISSIONS.filter((permission) => !names.includes(permission['android:name']));
    declared.push(...missing.map((permission) => ({ $: permission })));
    return mod;
  });
