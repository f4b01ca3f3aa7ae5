import { act, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';

import { openInTab } from '../src/services/navigation';
import { launch, signIn, tap } from './support/app';
import { writeFile } from './support/mocks/fs';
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

const writtenTo = (path) => {
  const [, content, encoding] = writeFile.mock.calls.findLast(([written]) => written === path);
  return Buffer.from(content, encoding);
};

test('Export writes the CSV, with its byte-order mark, and opens the share sheet on it', async () => {
  await openOnEvent('FinancialReport');
  await tap('Export');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());

  const [{ url, type }] = Share.open.mock.calls[0];
  const path = '/caches/shared/Rock-Pop 2999-01-01 report.csv';
  expect([url, type]).toEqual([encodeURI(`file://${path}`), 'text/csv']);
  expect(writtenTo(path).toString()).toMatch(
    /^\ufeff"Ticket type",.*\r\n"Señoras",2,30.00,0.00,0.00,0,30.00\r\n$/,
  );
});

test('a workbook reaches the share sheet as bytes', async () => {
  await openOnEvent('FinancialReport');
  await tap('Every sale: Excel');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());

  expect(Share.open.mock.lastCall[0].type).toMatch(/spreadsheetml\.sheet$/);
  const zip = writtenTo('/caches/shared/Rock-Pop 2999-01-01 sales.xlsx');
  // A ZIP's last record points at its directory, which any changed byte count would move.
  const directory = zip.readUInt32LE(zip.length - 6);
  expect(zip.toString('latin1', directory, directory + 4)).toBe('PK\x01\x02');
});

test('the charts are read out with their unit, and a drag along one is no swipe back', async () => {
  await openOnEvent('Statistics');
  expect(await screen.findByLabelText(/^Tickets by day\. .*: 2 tickets/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tickets by hour\. .*: 2 tickets/)).toBeOnTheScreen();
  const swipes = screen
    .UNSAFE_getAllByType('RNSScreen')
    // Only a stack's screens have an id.
    .filter(({ props }) => props.screenId)
    .map(({ props }) => props.fullScreenSwipeEnabled);
  expect(new Set(swipes)).toEqual(new Set(['false']));
});
