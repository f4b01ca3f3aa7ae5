import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { SCREENS } from '../../e2e/support/screens';
import { screens } from '../src/features';
import { parseLink } from '../src/features/auth/links';
import { parseServerAddress } from '../src/features/auth/serverAddress';
import { linking } from '../src/navigation/linking';

const inRelease = (typed) => parseServerAddress(typed, false);

test.each([
  [' Sales.Example.com ', 'https://sales.example.com'],
  ['https://sales.example.com:443/app/events', 'https://sales.example.com'],
  ['sales.example.com:8443/', 'https://sales.example.com:8443'],
  ['localhost:4000', 'http://localhost:4000'],
  ['http://127.0.0.1:4000', 'http://127.0.0.1:4000'],
])('%s is the server %s', (typed, url) => expect(inRelease(typed)).toEqual({ url }));

test.each([
  'http://sales.example.com',
  'http://192.168.1.20:4000',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
])('only a development build accepts %s', (typed) => {
  expect(inRelease(typed).error).toMatch(/must use https/);
  expect(parseServerAddress(typed, true)).toEqual({ url: typed });
});

test.each(['', 'my server', 'ftp://example.com', 'https://sales.example.com@other.example'])(
  '"%s" is not an address',
  (typed) => expect(inRelease(typed).error).toMatch(/Enter an address/),
);

test('a link is found inside a pasted message', () => {
  expect(parseLink('Reset it (https://sales.example.com/app/reset-password#token=a-B_9).')).toEqual(
    {
      screen: 'ResetPassword',
      params: { token: 'a-B_9', server: 'https://sales.example.com' },
    },
  );
});

test('the browser tests’ list has every screen of the app, and no other', () => {
  const shapes = (list) =>
    [...new Set(list.map(({ path }) => path.split(/[?#]/)[0].replace(/:\w+/g, ':')))].sort();
  expect(shapes(SCREENS)).toEqual(shapes(screens));
});

test('each screen’s address leads to that screen', () => {
  const opened = ({ path }) =>
    findFocusedRoute(getStateFromPath(path.replace(/:\w+/g, '17'), linking.config)).name;
  expect(screens.map(opened)).toEqual(screens.map(({ name }) => name));
});
