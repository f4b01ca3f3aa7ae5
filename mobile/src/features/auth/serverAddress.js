import { t } from '@event-sales/core/language';
import { string } from 'yup';

const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;
// An Android release allows plain HTTP to these alone, in its network_security.xml.
const LOOPBACK = ['localhost', '127.0.0.1'];

/** What a person typed or a link holds, as `{ url }` or `{ error }`. */
export const parseServerAddress = (text, allowsHttp = __DEV__) => {
  const match = ADDRESS.exec(text.trim().toLowerCase());
  if (!match) return { error: t('Enter an address like sales.example.com') };
  const [, typedScheme, host, port = ''] = match;
  const isLoopback = LOOPBACK.includes(host);
  const scheme = typedScheme ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback && !allowsHttp) {
    return { error: t('The address must use https, so that your password travels encrypted') };
  }
  const isDefaultPort = port === (scheme === 'https' ? ':443' : ':80');
  return { url: `${scheme}://${host}${isDefaultPort ? '' : port}` };
};

export const hostOf = (url) => url.replace(/^https:\/\//, '');

/** A yup rule from a parser that gives `{ error }` for bad text. */
export const parsedBy = (parse) =>
  string().test((text, { createError }) => {
    const { error } = parse(text);
    return error ? createError({ message: error }) : true;
  });
