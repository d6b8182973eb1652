import { dayOfAlert } from '@mistleaf/almanac/alerts/alertId';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { en } from '../locales/en';
import { ALERT_LIMITS, type AlertScheduler } from '../services/alertScheduler';

const CHANNEL_ID = 'alerts';

/** iOS drops a time's milliseconds, and throws unless what is left lies ahead. */
const LEAST_WAIT_MS = 2000;

// Without a handler, an alert that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function isAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export const phoneAlerts: AlertScheduler = {
  limit: Platform.OS === 'ios' ? ALERT_LIMITS.ios : ALERT_LIMITS.android,
  isAllowed,

  async askPermission() {
    // Android 13 prompts only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: en.alerts.channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async schedule(id, fireAt, title, body) {
    if (!(await isAllowed())) return 'denied';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(fireAt.getTime(), Date.now() + LEAST_WAIT_MS),
        channelId: CHANNEL_ID,
      },
    });
    return 'scheduled';
  },

  cancel: Notifications.cancelScheduledNotificationAsync,
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,

  onOpen(listener) {
    function open({ notification }: Notifications.NotificationResponse): void {
      // Left in place, the tap would open its day again whenever the app reloads.
      Notifications.clearLastNotificationResponse();
      listener(dayOfAlert(notification.request.identifier));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) open(launchingTap);
    return () => subscription.remove();
  },
};
