import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { phoneServices } from './src/platform/native';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");

registerRootComponent(createApp({ ...phoneServices, apiUrl }));
