import * as Notifications from 'expo-notifications';
import { phoneServices } from '../src/platform/native';
import { createLocalPush } from './localPush';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const services = {
  ...phoneServices,
  push: createLocalPush({
    askPermission: () => Notifications.requestPermissionsAsync(),
    raise: (content) => Notifications.scheduleNotificationAsync({ content, trigger: null }),
  }),
};
