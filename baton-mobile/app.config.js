const path = require('node:path');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.baton.inbox';
const BRAND_COLOR = '#0071E3';

// Expo's template and modules declare these. The system photo picker needs no storage permission.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));

  return {
    name: 'Baton',
    slug: 'baton',
    description: 'One inbox of website chats, shared by a support team and an AI.',
    version,
    // Google sign-in redirects to `<application id>:/oauthredirect`.
    scheme: ['baton', APPLICATION_ID],
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would copy the sign-in and the cached conversations to another device.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        monochromeImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
    },
    web: { output: 'single', favicon: resolveAsset('favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-web-browser',
      [
        'expo-splash-screen',
        { image: resolveAsset('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Baton uses the photo you choose as your profile picture.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: resolveAsset('splash-icon.png'), color: BRAND_COLOR }],
    ],
    experiments: { reactCompiler: true },
  };
};
