import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PASSWORD, createOrganization } from '../../server/test/support/world';
import { launch, signIn, tap } from './support/app';
import { withServer } from './support/server';

const server = withServer();

const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;

/** Pulls the screen on top, whose spinner must turn until the reply is in. */
const pull = async () => {
  let refreshed;
  act(() => {
    refreshed = control().onRefresh();
  });
  expect(control().refreshing).toBe(true);
  await act(() => refreshed);
  expect(control().refreshing).toBe(false);
};

// With no socket, only a pull can bring anything new.
beforeEach(() => {
  global.WebSocket = class {
    close() {}
  };
});

test('a pull shows a new event in the list, and a new sale on its dashboard', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  await launch();
  await signIn(server.url, { email: organizer.email, password: PASSWORD });
  await screen.findByText('No events yet');

  const event = await createEvent();
  await pull();
  await tap(/^Noche Eléctrica/);
  await screen.findByLabelText('0 of 100 sold');

  await event.sell({ quantity: 2 });
  await pull();
  await screen.findByLabelText('2 of 100 sold');
});
