import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import ImageCropper from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import EventForm from '../src/features/editor/components/EventForm';
import { renderScreen } from './support/renderScreen';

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
