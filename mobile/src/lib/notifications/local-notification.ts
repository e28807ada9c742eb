export type LocalNotification = {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
  /** Breaks through Focus and Do Not Disturb, where the user allows it. */
  urgent?: boolean;
};

export type ScheduledNotification = LocalNotification & { at: number };
