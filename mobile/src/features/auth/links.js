import { t } from '@event-sales/core/language';

/** The path of each screen that a link opens. */
export const LINK_PATHS = {
  FirstRun: 'first-run',
  Invitation: 'invitation',
  ResetPassword: 'reset-password',
  ConfirmEmail: 'confirm-email',
};

const LINK = /(https?:\/\/[^\s/]+)\/app\/([a-z-]+)#token=([\w-]+)/;

/** Finds a link in pasted text, which is often the whole message around it. */
export const parseLink = (text) => {
  const [, server, path, token] = LINK.exec(text) ?? [];
  const screen = Object.keys(LINK_PATHS).find((name) => LINK_PATHS[name] === path);
  return screen
    ? { screen, params: { token, server } }
    : { error: t('Paste the whole link, from https:// to its end') };
};
