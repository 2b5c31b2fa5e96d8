import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@folio/app/src/services/notifications';

/** Notifications that are only kept in `scheduled`. `userAllows` answers the system's question. */
export function listedNotifications(
  userAllows: () => boolean,
): Notifications & { scheduled: Map<string, LocalNotification> } {
  const scheduled = new Map<string, LocalNotification>();
  let permission: NotificationPermission = 'undecided';
  return {
    scheduled,
    permission: () => Promise.resolve(permission),
    askPermission() {
      if (permission === 'undecided') permission = userAllows() ? 'allowed' : 'denied';
      return Promise.resolve();
    },
    schedule: (notification) => Promise.resolve(void scheduled.set(notification.id, notification)),
    cancel: (id) => Promise.resolve(void scheduled.delete(id)),
  };
}
