/** Every reply names the server's release, and the oldest app that works with it. */
export const VERSION_HEADER = 'event-sales-version';
export const OLDEST_APP_HEADER = 'event-sales-oldest-app';

/** Raise this when the server stops serving something that earlier apps need. */
export const OLDEST_APP = '0.1.0';

/** Raise this when the app starts to need something that earlier servers lack. */
export const OLDEST_SERVER = '0.3.0';
