import { parseLink } from '../src/features/auth/links';
import { parseServerAddress } from '../src/features/auth/serverAddress';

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
