// Expo compiles only this file; tsx compiles the TypeScript that it and the plugins import.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { palettes } from './src/theme/palette';

const { light, dark } = palettes;

/** Both stores refuse a number that they have seen, so raise it for every upload. */
const BUILD_NUMBER = 1;

/** Apple's reason codes, for the calls that React Native and Expo make on our behalf. */
const API_REASONS = {
  FileTimestamp: ['C617.1', '3B52.1'], // our own files, and those that the writer picks
  DiskSpace: ['E174.1'], // whether there is room to write
  UserDefaults: ['CA92.1'], // our own preferences
  SystemBootTime: ['35F9.1'], // time between events in the app
};

const config: ExpoConfig = {
  name: 'Essay Notebook',
  slug: 'essay-writing-guide-notebook',
  scheme: 'essaynotebook',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false, checkAutomatically: 'NEVER' },
  ios: {
    bundleIdentifier: 'app.essaynotebook',
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'app.essaynotebook',
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: light.accent },
  },
  web: { bundler: 'metro', output: 'single', favicon: './public/icons/rounded-192.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: light.ground,
        dark: { image: './assets/splash-icon.png', backgroundColor: dark.ground },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // An app built with the iOS 27 SDK stops at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withGeneratedFiles.ts',
    './plugins/withUploadKey.ts',
    './plugins/withOfflineRelease.ts',
    './plugins/withoutCloudBackup.ts',
    './plugins/withPointerEvents.ts',
    './plugins/withPenBesidePalm.ts',
  ],
};

export default config;
