import { act, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';

import { openInTab } from '../src/services/navigation';
import { launch, signIn, tap } from './support/app';
import { files } from './support/mocks/fs';
import { withServer } from './support/server';

const server = withServer();

/** Signs in as the organizer of an event that has sold two tickets, and opens one of its screens. */
const openOnEvent = async (screenName) => {
  const { id: organizationId, organizer, shopKey } = await server.createOrganization();
  const post = async (token, route, body) => (await server.call(token, 'POST', route, body)).json();
  const { id: eventId } = await post(organizer.token, '/events', {
    organizationId,
    name: 'Rock/Pop',
    startsAt: '2999-01-01T20:00:00Z',
    endsAt: '2999-01-01T23:00:00Z',
    capacity: 10,
  });
  const type = { name: 'Señoras', priceCents: 1500 };
  const { id: ticketTypeId } = await post(organizer.token, `/events/${eventId}/ticket-types`, type);
  const sale = { reference: 'A1', quantity: 2, amountCents: 3000, alreadyPaid: true };
  await post(shopKey, '/shop/sales', { ...sale, eventId, ticketTypeId });

  await launch();
  await signIn(server.url, organizer);
  await act(async () => openInTab('Events', screenName, { eventId }));
};

test('Export writes the CSV, with its byte-order mark, and opens the share sheet on it', async () => {
  await openOnEvent('FinancialReport');
  await tap('Export');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());

  const [{ url, type }] = Share.open.mock.calls[0];
  expect([url, type]).toEqual(['file:///caches/shared/Report%20Rock-Pop.csv', 'text/csv']);
  expect(files.get('/caches/shared/Report Rock-Pop.csv')).toMatch(
    /^\ufeff"Ticket type",.*\r\n"Señoras",2,30.00,0.00,0.00,0,30.00\r\n$/,
  );
});

test('the charts are read out with their unit', async () => {
  await openOnEvent('Statistics');
  expect(await screen.findByLabelText(/^Tickets by day\. .*: 2 tickets/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tickets by hour\. .*: 2 tickets/)).toBeOnTheScreen();
});
