/** Overrides EXPO_PUBLIC_API_URL, so that one bundle serves test runs on different ports. */
export const API_URL_STORAGE_KEY = 'preview.apiUrl';

/** "granted" or "denied". Absent until the app requests the permission. */
export const NOTIFICATION_PERMISSION_STORAGE_KEY = 'preview.notificationPermission';

/** The pending notifications, as JSON. */
export const SCHEDULED_NOTIFICATIONS_STORAGE_KEY = 'preview.scheduledNotifications';
