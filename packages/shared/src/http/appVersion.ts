/** Sent with every request, so that a server can ask an app that is too old to update. */
export const APP_VERSION = "0.2.0";
