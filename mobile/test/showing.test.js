import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import Share from 'react-native-share';

import { launch, signIn, tap, type } from './support/app';
import { setDisplay } from './support/phone';
import { withServer } from './support/server';

const server = withServer();

const startWithEvent = async () => {
  const { id: organizationId, organizer } = await server.createOrganization();
  await server.call(organizer.token, 'POST', '/events', {
    organizationId,
    name: 'Friday',
    startsAt: '2999-01-01T20:00:00Z',
    endsAt: '2999-01-01T23:00:00Z',
    capacity: 10,
  });
  await launch();
  await signIn(server.url, organizer);
};

test('a phone hands the picture to its share sheet', async () => {
  await startWithEvent();
  await tap(/^Friday/);
  await tap('Share');
  await tap('Share picture');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  expect(JSON.stringify(Share.open.mock.calls[0])).toMatch(/sales-[\d-]+\.png/);
});

test('a tablet keeps its search when it is turned, and stays awake as a wall', async () => {
  setDisplay(820, 1180);
  await startWithEvent();
  await screen.findByRole('button', { name: /^Friday/ });
  await tap('Search');
  await type('Search events', 'fri');
  expect(screen.queryByRole('heading', { name: 'Friday' })).toBeNull();

  await act(async () => setDisplay(1180, 820));
  await screen.findByRole('heading', { name: 'Channels' });
  expect(screen.getByLabelText('Search events')).toHaveDisplayValue('fri');

  expect(useKeepAwake).not.toHaveBeenCalled();
  await tap('Wall view');
  await screen.findByLabelText('0 of 10 sold');
  expect(useKeepAwake).toHaveBeenCalled();
  expect(screen.queryByRole('tab')).toBeNull();
});
