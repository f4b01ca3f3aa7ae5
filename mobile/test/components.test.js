import { screen, waitFor } from '@testing-library/react-native';

import { OptionsMenu, QueryView, Text } from '../src/components';
import { tap } from './support/app';
import { renderScreen } from './support/renderScreen';

const unreachable = { code: 'unreachable', message: 'Cannot reach the server' };

test.each([
  ['cached data while it cannot be fetched', 'cached', unreachable, 'cached'],
  ['the failure when there is no cache', undefined, unreachable, unreachable.message],
])('a query shows %s', async (_name, currentData, error, shown) => {
  await renderScreen(() => (
    <QueryView query={{ currentData, error, isError: true }}>
      {(data) => <Text>{data}</Text>}
    </QueryView>
  ));
  expect(screen.getByText(shown)).toBeVisible();
});

test.each([
  [{ status: 403, code: 'forbidden' }, 0],
  [{ status: 404, code: 'not_found' }, 0],
  [{ status: 404, code: 'unexpected' }, 1],
  [unreachable, 1],
])('Try again is offered only where it can work: %j', async (error, buttons) => {
  await renderScreen(() => <QueryView query={{ error, isError: true }} />);
  expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(buttons);
});

test('a query shows a skeleton until its first reply', async () => {
  await renderScreen(() => <QueryView query={{}}>{() => null}</QueryView>);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a menu runs the chosen option once, after its sheet has closed', async () => {
  const onPress = jest.fn();
  await renderScreen(() => <OptionsMenu options={[false, { title: 'Duplicate', onPress }]} />);
  await tap('Options');
  await tap('Duplicate');
  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Duplicate')).toBeNull();
});
