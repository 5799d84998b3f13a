import type { ExpoConfig } from 'expo/config';
import process from 'node:process';

const ID = 'app.tankful';
const PAGE = { light: '#fcfcfc', dark: '#1a1c20' };
const PERMISSION_TEXTS = {
  en: { camera: 'Take a photo of your car or of a service receipt.', photos: 'Choose a photo of your car or of a service receipt.' },
  zh: { camera: '用于拍摄车辆或保养单据的照片。', photos: '用于选择车辆或保养单据的照片。' },
};

function iosTexts({ camera, photos }: typeof PERMISSION_TEXTS.en): { ios: Record<string, string> } {
  return { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } };
}

// A development build loads its code from the developer's computer. A release cannot reach any network.
const NETWORK = process.env.TANKFUL_DEV_BUILD === '1' ? [] : ['INTERNET', 'ACCESS_NETWORK_STATE'];
const UNUSED = ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

const config: ExpoConfig = {
  name: 'Tankful',
  slug: 'tankful',
  scheme: 'tankful',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { 'en': iosTexts(PERMISSION_TEXTS.en), 'zh-Hans': iosTexts(PERMISSION_TEXTS.zh) },
  ios: { bundleIdentifier: ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/adaptive-icon.png', backgroundColor: PAGE.dark },
    blockedPermissions: [...[...NETWORK, ...UNUSED].map(name => `android.permission.${name}`), 'com.google.android.c2dm.permission.RECEIVE'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Listed first, it runs last, after expo-notifications has added what it removes.
    './plugins/without-push.js',
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-font', { fonts: ['Regular', 'Medium', 'Bold'].map(weight => `./assets/fonts/Inter-${weight}.ttf`) }],
    ['expo-image-picker', { cameraPermission: PERMISSION_TEXTS.en.camera, photosPermission: PERMISSION_TEXTS.en.photos, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/mark-light.png' }],
    ['expo-splash-screen', { image: './assets/mark-dark.png', imageWidth: 120, backgroundColor: PAGE.light, dark: { image: './assets/mark-light.png', backgroundColor: PAGE.dark } }],
  ],
};

export default config;
