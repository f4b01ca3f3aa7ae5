import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createOrganization, PASSWORD } from '../../server/test/support/world';
import { launch, quit, signIn, tap } from './support/app';
import { onWidget } from './support/mocks/salesWidget';
import { withServer } from './support/server';

const server = withServer();

test('Spanish chosen on a Catalan phone reaches the widget, and outlasts a restart', async () => {
  useLocales.mockReturnValue([{ languageTag: 'ca-ES', languageCode: 'ca', regionCode: 'ES' }]);
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  await event.sell({ amountCents: 1234550 });
  await organizer.ok.put('/profile', { followedEventId: event.id });
  await launch();
  await signIn(server.url, { ...organizer, password: PASSWORD });
  await screen.findAllByText(/12\.345,50\s€/);

  await tap('Profile', 'tab');
  await tap(/^Language/);
  await tap('Español', 'radio');
  await screen.findByRole('tab', { name: 'Perfil' });
  await waitFor(() =>
    expect(onWidget().snapshot).toMatchObject({ revenueText: 'Ingresos', regionTag: 'ca-ES' }),
  );

  await quit();
  await launch();
  await screen.findByRole('tab', { name: 'Perfil' });
});
