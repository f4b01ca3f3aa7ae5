// The samples are what each release really stored after its screens were opened. They never change.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { openInTab } from '../src/services/navigation';
import { sessionSecret } from '../src/services/sessionSecret';
import { launch, tap } from './support/app';
import { setConnected } from './support/phone';

/** Each stop is a tab, a screen, what to tap there if anything, and words that it must then show. */
const TOURS = {
  organizer: [
    ['Events', 'Events', null, ['Noche Eléctrica', 'Jazz en el Patio', '€140.00']],
    ['Events', 'Dashboard', null, ['€140.00', '€80.00', '€45.00', 'VIP']],
    ['Events', 'Channel', null, ['€80.00', 'Ana Gil']],
    ['Events', 'Sales', null, ['€80.00', 'Ana Gil']],
    ['Events', 'Statistics', null, ['Soria']],
    ['Events', 'FinancialReport', null, ['€138.00']],
    ['Events', 'GenerateTicket', null, ['Holder name']],
    ['Team', 'Team', null, ['Ana Gil']],
    ['Team', 'Team', [/^Invited/, 'radio'], ['ben@example.com']],
    ['Team', 'Member', null, ['ana@example.com', 'Noche Eléctrica']],
    ['Billing', 'Billing', null, ['€123.00']],
    ['Billing', 'Statement', null, ['€123.00', 'Noche Eléctrica']],
    ['Profile', 'Profile', null, ['Marta Ruiz', 'Norte Live']],
    ['Profile', 'Following', null, ['Noche Eléctrica']],
    ['Profile', 'Devices', null, ['Chrome on Linux']],
    ['Profile', 'Organization', null, ['Web shop']],
    ['Events', 'Prices', null, ['General', '€40.00']],
    ['Events', 'Prices', [/^Scheduled changes for VIP/], ['€50.00']],
  ],
  seller: [
    ['Events', 'Events', null, ['Noche Eléctrica', '€95.00']],
    ['Events', 'Dashboard', null, ['Your sales', '€95.00']],
    ['Events', 'Channel', null, ['€80.00']],
    ['Events', 'Sales', null, ['€80.00', '€15.00']],
    ['Events', 'Statistics', null, ['€95.00']],
    ['Profile', 'Profile', null, ['Ana Gil', 'Norte Live']],
    ['Profile', 'Organization', null, ['€95.00', 'Noche Eléctrica']],
  ],
};

const SINCE_0_3 = {
  organizer: [
    ['Events', 'Settlement', null, ['Ana Gil', '€3.50']],
    ['Events', 'EventTeam', null, ['Ana Gil']],
    ['Profile', 'YourWork', null, ['Noche Eléctrica']],
  ],
  seller: [
    ['Events', 'Settlement', null, ['€9.50', '€3.50']],
    ['Profile', 'YourWork', null, ['Noche Eléctrica', '€95.00']],
  ],
};

const paramsOf = (storage, name) => {
  const entries = Object.values(JSON.parse(JSON.parse(storage['persist:api']).queries));
  const entry = (endpoint) => entries.find(({ endpointName }) => endpointName === endpoint);
  if (name === 'Member') return { membershipId: entry('teamMember').originalArgs };
  if (name === 'Statement') return { statementId: entry('statement').originalArgs };
  if (name === 'Organization') return { membershipId: entry('profile').data.memberships[0].id };
  if (name === 'Channel') return entry('liveChannel').originalArgs;
  return { eventId: entry('liveChannel').originalArgs.eventId };
};

const setClockAfter = (storage) => {
  const { syncedAt } = JSON.parse(storage['persist:connection']);
  const start = Number(syncedAt) + 10 * 60_000 - performance.now();
  jest.spyOn(Date, 'now').mockImplementation(() => Math.round(start + performance.now()));
};
afterEach(() => Date.now.mockRestore());

describe.each(['0.1.0', '0.2.0', '0.3.0'])('with no network, the cache of %s', (release) => {
  test.each(Object.keys(TOURS))('opens whole on the %s’s phone', async (role) => {
    const storage = require(`./released/storage-${release}.json`)[role];
    setClockAfter(storage);
    await AsyncStorage.setMany(storage);
    await sessionSecret.save('a refresh token');
    await setConnected(false);
    await launch();
    await screen.findByRole('tab', { name: 'Profile' });

    const stops = [...(release >= '0.3.0' ? SINCE_0_3[role] : []), ...TOURS[role]];
    for (const [tab, name, control, phrases] of stops) {
      await act(async () => openInTab(tab, name, paramsOf(storage, name)));
      if (control) await tap(...control);
      for (const words of phrases) {
        const onTimeout = () => new Error(`${name} does not show "${words}"`);
        expect(await screen.findAllByText(words, { exact: false }, { onTimeout })).not.toEqual([]);
      }
    }
  });
});
