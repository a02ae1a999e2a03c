import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import app from '../app.config';

/** The app itself, also built for a browser. */
const config: ExpoConfig = { ...app, platforms: ['ios', 'android', 'web'], web: { output: 'single' } };

export default config;
