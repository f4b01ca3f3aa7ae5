import { act, screen, waitFor } from '@testing-library/react-native';

import { createOrganization, PASSWORD } from '../../server/test/support/world';
import { describeOutcome } from '../src/features/team/invitations';
import { openInTab } from '../src/services/navigation';
import { launch, signIn, tap } from './support/app';
import { withServer } from './support/server';

const server = withServer();

const openAs = async (person, ...place) => {
  await launch();
  await signIn(server.url, { ...person, password: PASSWORD });
  await act(async () => openInTab(...place));
};

const sellerWithQuotaUsed = async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const seller = await invite('seller', { events: [event], quota: 1 });
  const [ticket] = (await event.generate(seller, { quantity: 1 })).tickets;
  const voidElsewhere = () => organizer.ok.post(`/tickets/${ticket.id}/void`);
  return { organizer, event, seller, ticket, voidElsewhere };
};

test('a member’s tickets in Team show a void made elsewhere', async () => {
  const { organizer, seller, ticket, voidElsewhere } = await sellerWithQuotaUsed();
  await openAs(organizer, 'Team', 'Member', { membershipId: seller.membershipId });
  await tap('Generated tickets', 'radio');
  await screen.findByLabelText(`Void ticket ${ticket.code}`);
  await voidElsewhere();
  await screen.findByText('Voided');
  expect(screen.queryByLabelText(`Void ticket ${ticket.code}`)).toBeNull();
});

test.each(['Dashboard', 'Tickets'])(
  'the menu of %s generates only with quota left',
  async (name) => {
    const { event, seller, voidElsewhere } = await sellerWithQuotaUsed();
    await openAs(seller, 'Events', name, { eventId: event.id });
    await tap('Options');
    const option = async (title) => (await screen.findAllByRole('button', { name: title })).at(-1);
    expect(await option(/Add guests/)).toBeDisabled();
    expect(await option(/Generate ticket/)).toBeDisabled();
    await voidElsewhere();
    await waitFor(() => expect(screen.queryAllByText(/no quota left/)).toHaveLength(0));
    expect(await option(/Generate ticket/)).toBeEnabled();
  },
);

test('a balance and its payment say which of two namesakes they are for', async () => {
  const { organizer, createEvent, invite } = await createOrganization(server);
  const event = await createEvent();
  const join = () => invite('seller', { events: [event], displayName: 'Ana' });
  await join();
  const { membershipId, email } = await join();
  await openAs(organizer, 'Events', 'Balance', { eventId: event.id, membershipId });
  await screen.findByText(email);
  await tap('Record a payment');
  await screen.findByLabelText('Note');
  expect(screen.getAllByText(email, { includeHiddenElements: true })).toHaveLength(2);
});

test('the invitation form says which guest quota and door duty will hold', () => {
  const kept = { eventName: 'A', quota: null, guestQuota: 2, door: true, isOnEvent: false };
  expect(describeOutcome({ outcome: 'invited', keptQuotas: [kept] })).toBe(
    'Keeps their guest quota of 2 for A. Has door duty for A.',
  );
});
