import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

const APPLICATION_ID = 'app.aplomb.coach';
const BACKGROUND_COLOR = '#000000';

const config: ExpoConfig = {
  name: 'Aplomb',
  slug: 'aplomb',
  version: '1.0.0',
  // Google redirects to the application id after sign-in.
  scheme: ['aplomb', APPLICATION_ID],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    // Local networking lets a development build reach the dev server.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template and libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    // The app is in English, so a phone set to Arabic or Urdu must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    // The plugin's Android backup rules would exclude the database. Without them a backup holds
    // the encrypted token but not its key, and the module discards that entry after a restore.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Aplomb listens to your spoken answers in mock interviews and IELTS speaking practice.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

/**
 * Moves Hermes's debug information out of the iOS release bundle and into a source map,
 * as Android's release build does by default.
 */
const withIosSourceMap: ConfigPlugin = (expoConfig) =>
  withXcodeProject(expoConfig, (xcodeConfig) => {
    xcodeConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return xcodeConfig;
  });

export default withIosSourceMap(config);
