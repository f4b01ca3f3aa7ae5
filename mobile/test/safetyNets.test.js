import { act, screen } from '@testing-library/react-native';

import { version } from '../package.json';
import { openInTab } from '../src/services/navigation';
import { launch, signIn, tap } from './support/app';
import { withServer } from './support/server';

const mockDevices = { isBroken: false };
jest.mock('../src/features/profile/screens/DevicesScreen', () => {
  const Devices = jest.requireActual('../src/features/profile/screens/DevicesScreen').default;
  return (props) => {
    if (mockDevices.isBroken) throw new Error('A planted crash');
    return <Devices {...props} />;
  };
});

const server = withServer();

const start = async () => {
  const { organizer } = await server.createOrganization();
  await launch();
  await signIn(server.url, organizer);
};

test('a crash leaves Back and the tabs working, and the screen can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await start();
  mockDevices.isBroken = true;
  await act(async () => openInTab('Profile', 'Devices'));
  await screen.findByText('This screen stopped working');

  await tap('Team', 'tab');
  await screen.findByRole('heading', { name: 'Team' });
  await tap('Profile', 'tab');
  await tap('Back');
  await tap(/Devices/);
  await screen.findByText('This screen stopped working');

  mockDevices.isBroken = false;
  await tap('Try again');
  await screen.findByRole('heading', { name: 'Devices' });
  const reports = logged.mock.calls.map((parts) => parts.join(' '));
  logged.mockRestore();
  expect(reports.filter((report) => !report.includes('A planted crash'))).toEqual([]);
});

describe('with a server of another release', () => {
  const { fetch } = global;
  afterEach(() => {
    global.fetch = fetch;
  });
  const serverSays = (headers) => {
    global.fetch = async (...request) => {
      const reply = await fetch(...request);
      const changed = new Response(reply.body, reply);
      for (const [name, value] of Object.entries(headers)) {
        if (value) changed.headers.set(`event-sales-${name}`, value);
        else changed.headers.delete(`event-sales-${name}`);
      }
      return changed;
    };
  };

  test.each([
    [{ version: null, 'oldest-app': null }, [expect.stringMatching(/^The server is too old/)]],
    [
      { version: '12.0.0', 'oldest-app': '10.0.0' },
      [expect.stringMatching(/^This app is too old/)],
    ],
    [{ version: '12.0.0', 'oldest-app': version }, []],
    [{}, []],
  ])('the app answers %j', async (headers, messages) => {
    serverSays(headers);
    await start();
    expect(screen.queryAllByText(/too old/).map(({ props }) => props.children)).toEqual(messages);
  });
});
