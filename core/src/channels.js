/** In the order that every screen and reply lists them. */
export const CHANNELS = ['online', 'link', 'generated', 'guest'];
