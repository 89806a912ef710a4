const { ios: permissionTexts } = require('./assets/locales/en.json');
const { description, version } = require('./package.json');

const APP_ID = 'app.kladde.register';

// Firebase serves e-mail sign-in links under this host and path. The phone apps claim them.
const EMAIL_LINK_HOST = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
const EMAIL_LINK_PATH = '/__/auth/links';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kladde',
  slug: 'kladde',
  scheme: 'kladde',
  description,
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/locales/en.json', de: './assets/locales/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: EMAIL_LINK_HOST ? [`applinks:${EMAIL_LINK_HOST}`] : [],
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Without this key, "Save Image" in the share sheet terminates the app.
      NSPhotoLibraryAddUsageDescription: permissionTexts.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      // expo-screen-capture declares it to detect screenshots. Google Play restricts it.
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#004A9A' },
    intentFilters: EMAIL_LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: EMAIL_LINK_HOST, pathPrefix: EMAIL_LINK_PATH },
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withAndroidDataProtection',
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
    'react-native-quick-crypto',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: permissionTexts.NSFaceIDUsageDescription },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F3F5FB',
        dark: { backgroundColor: '#020617' },
      },
    ],
  ],
};
