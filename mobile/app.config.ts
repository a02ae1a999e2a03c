import { colors } from '@cuetown/contract';
import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

const identifier = process.env.APP_IDENTIFIER ?? 'app.cuetown';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
/** The host whose `/open/` links open the app directly. iOS and Android verify the association over HTTPS only. */
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : undefined;

/** The app's settings, for an Expo project from which `assets` is the path to the icons. */
export const appConfig = (assets: string): ExpoConfig => ({
  name: 'Cuetown',
  slug: 'cuetown',
  scheme: 'cuetown',
  version: '1.0.3',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: `${assets}/icon.png`,
  platforms: ['ios', 'android'],
  ios: {
    bundleIdentifier: identifier,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/open/' },
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: `${assets}/android-foreground.png`,
      backgroundImage: `${assets}/android-background.png`,
      monochromeImage: `${assets}/android-monochrome.png`,
      backgroundColor: colors.background,
    },
    // Expo adds these by default. The system's event form and photo picker work without them.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    'expo-video',
    // The texts are English only, so a right-to-left system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: `${assets}/splash.png`, imageWidth: 200, backgroundColor: colors.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Cuetown uses your position to find players, tables and events near you. Others never see it.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // App Store Connect rejects a binary that links expo-location without this text: https://github.com/expo/expo/issues/49319
        motionUsagePermission: 'Cuetown does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Cuetown uses the photos and videos that you choose for your profile, posts, listings and chats.',
        cameraPermission:
          'Cuetown uses the camera when you take a photo for your profile, a post, a listing or a chat.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Cuetown adds the events that you choose to your calendar.',
        remindersPermission: false,
      },
    ],
  ],
});

/** Android restores a terminated app with the intent that first launched it, whose link has already been opened. */
const CLEAR_REPLAYED_LINK = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setData(null)`;

export default withMainActivity(appConfig('./assets'), (config) => {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: CLEAR_REPLAYED_LINK,
    tag: 'clear-replayed-link',
    anchor: /override fun onCreate\(savedInstanceState/,
    offset: 1,
    comment: '    //',
  }).contents;
  return config;
});
