import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import {
  attempt,
  Button,
  confirm,
  OptionsMenu,
  PickerSheet,
  Sheet,
  Text,
  toast,
} from '../../src/components';
import { shareText } from '../../src/services/share';
import { tap } from '../support/app';
import { renderScreen } from '../support/renderScreen';

const share = () => attempt(shareText('A code'), 'Shared');
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const pressBack = () =>
  act(async () => void fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

const Opens = ({ as: Kind = Sheet, title, ...props }) => {
  const [visible, setVisible] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setVisible(true)} />
      <Kind title={title} visible={visible} onClose={() => setVisible(false)} {...props} />
    </>
  );
};

test('a share sheet opens after a menu, and after a dialog that follows a menu', async () => {
  const askFirst = async () => (await confirm({ title: 'Sure?', action: 'Yes' })) && share();
  const options = [
    { title: 'Share', onPress: share },
    { title: 'Ask first', onPress: askFirst },
  ];
  await renderScreen(() => <OptionsMenu options={options} />);
  await tap('Options');
  await tap('Share');
  await screen.findByText('Shared');

  await act(async () => toast('Something else'));
  await tap('Options');
  await tap('Ask first');
  await tap('Yes');
  await screen.findByText('Shared');
});

test('a sheet that opens as another closes waits for its window', async () => {
  await renderScreen(function TwoSteps() {
    const [step, setStep] = useState(1);
    return (
      <>
        <Sheet title="First" visible={step === 1}>
          <Button label="Next" onPress={() => setStep(2)} />
        </Sheet>
        <Sheet title="Second" visible={step === 2} />
      </>
    );
  });
  await tap('Next');
  await screen.findByText('Second');
  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});

test("a picker and a dialog share their sheet's window, and Back closes the top one", async () => {
  await renderScreen(() => (
    <Opens title="form" dirty>
      <Opens as={PickerSheet} title="zones" options={[{ value: 1, label: 'Lisbon' }]} />
    </Opens>
  ));
  await tap('Open form');
  await tap('Open zones');
  await screen.findByText('Lisbon');
  expect(screen.queryByText('Open zones')).toBeNull();
  await pressBack();
  await screen.findByText('Open zones');

  await pressBack();
  await screen.findByText('Discard your changes?');
  await pressBack();
  await tap('Close');
  await tap('Discard');
  await gone('Open zones');
});

test('a sheet with something shown only once asks before it closes', async () => {
  const question = { title: 'Have you copied it?', action: 'Yes', cancel: 'Not yet' };
  await renderScreen(() => (
    <Opens title="key" closeQuestion={question}>
      <Text>The secret</Text>
    </Opens>
  ));
  await tap('Open key');
  await tap('Close');
  await tap('Not yet');
  await screen.findByText('The secret');
});

test('the second half of a double tap starts nothing new, but a stepper counts it', async () => {
  const [step, other, task] = [jest.fn(), jest.fn(), jest.fn(async () => {})];
  await renderScreen(() =>
    Object.entries({ step, other, task }).map(([label, onPress]) => (
      <Button key={label} label={label} onPress={onPress} />
    )),
  );
  const now = jest.spyOn(Date, 'now');
  const touch = (name, at, pageX = 0) => {
    now.mockReturnValue(at);
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 0 } });
  };
  touch('step', 0);
  touch('step', 100);
  touch('other', 200);
  touch('task', 300, 200);
  touch('task', 400, 200);
  touch('task', 1000, 200);
  now.mockRestore();
  expect([step, other, task].map(({ mock }) => mock.calls.length)).toEqual([2, 0, 2]);
});
