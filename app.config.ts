import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Essay Notebook',
  slug: 'essay-writing-guide-notebook',
  scheme: 'essaynotebook',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.essaynotebook', supportsTablet: true },
  android: { package: 'app.essaynotebook' },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
