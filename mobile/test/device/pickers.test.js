import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import ImageCropper from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import EventForm from '../../src/features/editor/components/EventForm';
import DatesSheet from '../../src/features/team/components/DatesSheet';
import { pickDocument } from '../../src/services/documents';
import { tap } from '../support/app';
import { files } from '../support/mocks/fs';
import { renderScreen } from '../support/renderScreen';

const memberships = [{ organizationId: 'norte', timezone: 'Europe/Zurich' }];
const NewEvent = () => <EventForm memberships={memberships} />;
const cropperError = (code) => Object.assign(new Error(code), { code });
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('a picked date and time shows as it was picked', async () => {
  await renderScreen(NewEvent);
  await press('Starts: Choose');
  const [picker, steps] =
    Platform.OS === 'android' ? [DateTimePickerAndroid.open, 2] : [DateTimePicker, 1];
  for (let step = 0; step < steps; step += 1) {
    const [{ timeZoneName, onValueChange }] = picker.mock.lastCall;
    expect(timeZoneName).toBe('UTC');
    await act(async () => onValueChange({}, new Date('2020-10-24T23:30:00Z')));
  }
  expect(screen.getByText('Sat 24 Oct 2020, 23:30')).toBeTruthy();
});

test("Team's dates are picked with no time of day", async () => {
  const onChange = jest.fn();
  const dates = { from: '2020-10-01', to: '2020-10-31' };
  await renderScreen(() => (
    <DatesSheet visible dates={dates} onChange={onChange} onClose={() => {}} />
  ));
  await tap('First day: Thu 1 Oct 2020');
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  await act(async () => picker.mock.lastCall[0].onValueChange({}, new Date('2020-10-24T00:00Z')));
  expect(picker.mock.lastCall[0].mode).toBe('date');
  await tap('Show');
  expect(onChange).toHaveBeenCalledWith({ from: '2020-10-24', to: '2020-10-31' });
});

test('denied photo access says what to do', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  ImageCropper.openCropper.mockRejectedValueOnce(cropperError('E_NO_LIBRARY_PERMISSION'));
  await renderScreen(NewEvent);
  await press('Add image');
  expect(screen.getByText('Allow photo access to add images')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
});

test('up to five cropped photos are added, and a cancelled crop adds none', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });
  ImageCropper.openCropper
    .mockResolvedValue({ mime: 'image/jpeg', data: 'AAAA' })
    .mockRejectedValueOnce(cropperError('E_PICKER_CANCELLED'));
  await renderScreen(NewEvent);
  await press('Add image');
  expect(screen.queryByLabelText('Image 1')).toBeNull();
  expect(screen.queryByText(/cannot be read/)).toBeNull();

  for (let count = 0; count < 5; count += 1) await press('Add image');
  expect(screen.getByLabelText('Image 5').props.source.uri).toBe('data:image/jpeg;base64,AAAA');
  expect(screen.queryByLabelText('Add image')).toBeNull();
  await press('Remove image 2');
  expect(screen.getByLabelText('Add image')).toBeTruthy();
});

test("a PNG is put on white before Android's cropper, which would turn it black", async () => {
  NativeModules.OpaquePhoto = { onWhite: async () => 'file:///cache/opaque.jpg' };
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///logo.png', type: 'image/png' }],
  });
  ImageCropper.openCropper.mockResolvedValue({ mime: 'image/jpeg', data: 'AAAA' });
  await renderScreen(NewEvent);
  await press('Add image');
  expect(ImageCropper.openCropper.mock.lastCall[0].path).toBe(
    Platform.select({ android: 'file:///cache/opaque.jpg', ios: 'file:///logo.png' }),
  );
});

const picked = { name: 'orders 100%.csv', size: 210, uri: 'content://drive/17' };

test('backing out of the picker is no error', async () => {
  pick.mockRejectedValueOnce(
    Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' }),
  );
  expect(await pickDocument()).toBeNull();
});

test('the copy of a picked file lasts only while it is sent, even if that fails', async () => {
  pick.mockResolvedValueOnce([picked]);
  const { name, lend } = await pickDocument();
  expect(name).toBe(picked.name);
  expect(await lend(async ({ uri }) => files.has(uri))).toBe(true);
  expect(files.size).toBe(0);
  await expect(lend(() => Promise.reject(new Error('No network')))).rejects.toThrow('No network');
  expect(files.size).toBe(0);
});

test('a file that cannot be copied says what to do', async () => {
  pick.mockResolvedValueOnce([picked]);
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', sourceUri: picked.uri, copyError: 'IO' },
  ]);
  await expect((await pickDocument()).lend(jest.fn())).rejects.toThrow('Save it on the phone');
});
