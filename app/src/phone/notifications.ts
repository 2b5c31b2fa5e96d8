import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../services/notifications';

export function phoneNotifications(): Notifications {
  // Without a handler, a notification that falls due while the app is open is dropped.
  System.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async permission() {
      const { granted, canAskAgain } = await System.getPermissionsAsync();
      if (granted) return 'allowed';
      return canAskAgain ? 'undecided' : 'denied';
    },
    askPermission: async () => void (await System.requestPermissionsAsync()),
    async schedule({ id, at, title, body, category }) {
      if (Platform.OS === 'android') {
        await System.setNotificationChannelAsync(id, {
          name: category,
          importance: System.AndroidImportance.DEFAULT,
        });
      }
      await System.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: { type: System.SchedulableTriggerInputTypes.DATE, date: at, channelId: id },
      });
    },
    cancel: (id) => System.cancelScheduledNotificationAsync(id),
  };
}
