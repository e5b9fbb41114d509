import type { ExpoConfig } from 'expo/config';

import firebaseFiles from './firebaseFiles';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = process.env.APPLICATION_ID || 'com.crewfold.app';
const googleMapsKeys = {
  android: process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined,
  ios: process.env.GOOGLE_MAPS_IOS_API_KEY || undefined,
};

const firebasePlugins: Plugins =
  firebaseFiles.android || firebaseFiles.ios
    ? [
        // Firebase's Swift packages need dynamic frameworks and Google Maps needs static ones, so use CocoaPods.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
      ]
    : [];

const config: ExpoConfig = {
  name: 'Crewfold',
  slug: 'crewfold',
  scheme: 'crewfold',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseFiles.android,
    // A backup would copy queued selfies off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F5F7FA',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0F1117' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Crewfold takes a selfie to confirm that it is you checking in, and scans product barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Crewfold uses your location to confirm that you are at a work site when you check in or out.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKeys.android, iosGoogleMapsApiKey: googleMapsKeys.ios }],
    ...firebasePlugins,
  ],
  // Read by createNativeServices.
  extra: {
    hasFirebase: { android: Boolean(firebaseFiles.android), ios: Boolean(firebaseFiles.ios) },
    hasGoogleMapsKey: { android: Boolean(googleMapsKeys.android), ios: Boolean(googleMapsKeys.ios) },
  },
};

export default config;
