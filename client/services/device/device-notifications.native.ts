import type { NoticeSubject } from '@barbershop/core/notifier';
import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import type { DeviceNotifications, Message } from './device-notifications';

const channelId = 'appointments';
let askedSinceLaunch = false;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function contentOf({
  title,
  body,
  subject,
}: Message): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { subject } };
}

export const deviceNotifications: DeviceNotifications = {
  async allow(mayAsk) {
    // Android only asks for permission once there is a channel. Expo Go cannot make one.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t`Appointments`,
      importance: Notifications.AndroidImportance.HIGH,
    }).catch(() => null);
    const known = await Notifications.getPermissionsAsync();
    // Not by `status`, which on Android 13 reads "denied" before anyone has been asked.
    if (known.granted || !known.canAskAgain || askedSinceLaunch || !mayAsk)
      return known.granted;
    askedSinceLaunch = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  raise: (message) =>
    Notifications.scheduleNotificationAsync({
      content: contentOf(message),
      trigger: { channelId },
    }),

  schedule: (identifier, date, message) =>
    Notifications.scheduleNotificationAsync({
      identifier,
      content: contentOf(message),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId,
      },
    }),

  cancel: Notifications.cancelScheduledNotificationAsync,

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  watchTaps(onTap) {
    const report = (
      response: Notifications.NotificationResponse | null,
    ): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(
        response.notification.request.content.data?.subject as NoticeSubject,
      );
    };
    report(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
