import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DatesSheet from '../src/features/team/components/DatesSheet';
import { tap } from './support/app';
import { renderScreen } from './support/renderScreen';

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
