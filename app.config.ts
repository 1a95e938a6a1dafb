import type { ExpoConfig } from 'expo/config';
import en from './locales/en/system.json';
import { version } from './package.json';

const brand = '#047857';
const identifier = 'kr.yaksem.app';
const cameraPermission = en.ios.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: 'Yaksem',
  slug: 'yaksem',
  version,
  scheme: 'yaksem',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en/system.json', ko: './locales/ko/system.json' },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: identifier,
    // Figures and consultations stay out of cloud backups; the server has them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'RECORD_AUDIO',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-video',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: brand }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
