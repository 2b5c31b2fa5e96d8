export interface LocalNotification {
  /** Scheduling another under the same id replaces this one. */
  id: string;
  at: Date;
  title: string;
  body: string;
  /** The name under which Android's settings list notifications of this kind. */
  category: string;
}

export type NotificationPermission = 'allowed' | 'denied' | 'undecided';

export interface Notifications {
  permission: () => Promise<NotificationPermission>;
  /** Shows the system's question, unless the user has settled it before. */
  askPermission: () => Promise<void>;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
}
