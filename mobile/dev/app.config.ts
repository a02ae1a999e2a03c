import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { appConfig } from '../app.config';

/** The app itself, also built for a browser. */
const config: ExpoConfig = {
  ...appConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
