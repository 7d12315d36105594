// Android: a silent notification. iOS resolves this module to live-display.ios.ts.
import notifee, { AndroidImportance, AndroidVisibility, AuthorizationStatus } from 'react-native-notify-kit';

import type { PermissionStatus } from '@/api/device';
import type { LiveDisplay } from '@/api/navigation/dependencies';
import { escapeHtml } from '@/lib/escape-html';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { statusColors } from '@/lib/theme/colors';
import type { LiveContent } from '@/models/navigation/guidance/live-content';

const NOTIFICATION_ID = 'live-display';

// The notification is not "ongoing", because Wear OS does not show those. Once stale, it removes itself.
async function displayNotification(content: LiveContent): Promise<void> {
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    // The library renders both texts as HTML.
    title: escapeHtml(content.title),
    body: escapeHtml(joinDetails(content.subtitle, content.footer)),
    android: {
      channelId: NOTIFICATION_ID,
      smallIcon: 'notification_icon',
      color: content.symbol === 'onScene' ? statusColors.onScene : statusColors.enRoute,
      visibility: AndroidVisibility.PUBLIC,
      onlyAlertOnce: true,
      autoCancel: false,
      timeoutAfter: content.validityMs,
      pressAction: { id: 'default' },
    },
  });
}

/** Android does not tell a refused permission from one that was never requested. */
async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

export function createLiveDisplay(): LiveDisplay {
  // A tap opens the app by itself, but the library warns about every event without a handler.
  notifee.onBackgroundEvent(async () => undefined);

  return {
    lifetimeMs: null,
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
    },
    isShowing: async () => (await notifee.getDisplayedNotifications()).some(({ id }) => id === NOTIFICATION_ID),
    async startDisplay(content) {
      const permission = await getPermission();
      if (permission !== 'granted') throw new Error(`permission must be "granted", received "${permission}"`);
      // A channel without `sound` is silent. Low importance would hide the notification on some lock screens.
      await notifee.createChannel({
        id: NOTIFICATION_ID,
        name: t('navigation.live.channelName'),
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        badge: false,
      });
      await displayNotification(content);
    },
    updateDisplay: displayNotification,
    endDisplay: () => notifee.cancelNotification(NOTIFICATION_ID),
  };
}
