/** `undetermined` means that the system will still show its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  date: Date;
  data: Record<string, string>;
};

export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every pending notification, then schedules `notifications`. */
  replaceScheduled(notifications: LocalNotification[]): Promise<void>;
  /**
   * Calls `listener` with the `data` of each pressed notification, including one that launched the
   * app. Returns a function that removes the listener.
   */
  addPressListener(listener: (data: unknown) => void): () => void;
};
