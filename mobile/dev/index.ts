/* eslint-disable @typescript-eslint/no-require-imports -- Leaflet cannot load on a phone, nor react-native-maps in a browser. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/App';
import { startTestLoginsInTown } from './demoTown';

const { services } = (
  Platform.OS === 'web' ? require('./browser') : require('./phone')
) as typeof import('./phone');

// Browser tests share one build, and tell each page where its own server is.
const { CUETOWN_API_URL = process.env.EXPO_PUBLIC_API_URL ?? '' } = globalThis as {
  CUETOWN_API_URL?: string;
};

startTestLoginsInTown();
registerRootComponent(createApp({ ...services, apiUrl: CUETOWN_API_URL }));
