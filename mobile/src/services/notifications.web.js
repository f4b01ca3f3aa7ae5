import { hideToasts, toast } from './overlays';

/** Alerts come only while the page is in view, so it shows them itself and needs no permission. */
export const notifications = {
  permission: async () => 'granted',
  show: async ({ id, body }) => toast(body, 'good', id),
  clear: hideToasts,
  onPress: () => () => {},
};
