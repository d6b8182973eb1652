const { version } = require('./package.json');
const widgets = require('./widgets.json');

const IDENTIFIER = 'app.mistleaf.calendar';
const RICE_PAPER = '#F5EFE0';
const SEAL_RED = '#A8322A';

module.exports = {
  name: 'Mistleaf',
  slug: 'mistleaf',
  version,
  scheme: 'mistleaf',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      NSPhotoLibraryAddUsageDescription:
        'Mistleaf adds a New Year card to your photos when you choose Save Image.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: RICE_PAPER,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      // With it, expo-audio would switch a call to the loudspeaker whenever a page is torn.
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Plugins run last to first, so this one sees what expo-notifications adds.
    './plugins/withoutPush',
    './plugins/withExactAlarms',
    './plugins/withRoomyStorage',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Mistleaf shows your phone’s calendar beside its own plans. It never changes that calendar, or sends it anywhere.',
        remindersPermission: false,
      },
    ],
    // A mirrored layout would part the page's corner from its handle.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Mistleaf uses your rough location for sunrise, sunset and the weather forecast.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: SEAL_RED }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: RICE_PAPER },
    ],
    ['react-native-android-widget', widgets],
    'react-native-quick-crypto',
  ],
};
