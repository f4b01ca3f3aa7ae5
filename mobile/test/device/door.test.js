import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Vibration } from 'react-native';
import Share from 'react-native-share';

import { createOrganization, PASSWORD } from '../../../server/test/support/world';
import { createHeldCodes } from '../../src/features/door/heldCodes';
import { openInTab } from '../../src/services/navigation';
import { launch, signIn, storedText, tap } from '../support/app';
import { CodeScanner } from '../support/mocks/codeScanner';
import { withServer } from '../support/server';

const server = withServer();

const answerCameraPrompt = (granted) => {
  CodeScanner.requestAccess.mockResolvedValue(granted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(granted ? 'granted' : 'denied');
};

test('a code is read again only once it has left the view, however frames stall or miss it', () => {
  const held = createHeldCodes();
  held.hold('A');
  const frames = [
    [['A'], 0],
    [[], 9000],
    [['A'], 9100],
    [['A', 'B'], 9200],
    [[], 9300],
    [[], 11_300],
    [['A'], 11_400],
  ];
  expect(frames.map((frame) => held.freshIn(...frame) ?? '-').join('')).toBe('---B--A');
});

test('an order is shared in one go, and the camera admits it once it is allowed', async () => {
  const { organizer, createEvent } = await createOrganization(server);
  const event = await createEvent();
  const { orderId, tickets } = await event.generate(organizer, { quantity: 2 });
  await launch();
  await signIn(server.url, { ...organizer, password: PASSWORD });
  await act(async () => openInTab('Events', 'Order', { eventId: event.id, orderId }));
  await tap('Share');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  expect(Share.open.mock.calls[0][0].urls).toEqual(
    tickets.map(({ code }) => `file:///caches/shared/${code}.png`),
  );

  answerCameraPrompt(false);
  await act(async () => openInTab('Events', 'Door', { eventId: event.id }));
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  answerCameraPrompt(true);
  await tap('Try the camera again');

  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const camera = await screen.findByTestId('CodeScanner');
  const film = () => fireEvent(camera, 'codes', { nativeEvent: { codes: [tickets[0].code] } });
  await act(async () => [film(), film()]);
  await screen.findByText('Admitted');
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(await storedText()).not.toContain(tickets[1].code);
});
