import { currentLocale } from '@event-sales/core/language';
import {
  deviceZone,
  formatDateTime,
  formatDay,
  HOUR,
  localDate,
  toWallClock,
} from '@event-sales/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import SelectBox from './SelectBox';

// The pickers run in UTC, where every wall clock exists once, whatever zone the phone is in.
const ZONE = 'UTC';
const asDate = (value) => new Date(value.includes('T') ? `${value}:00Z` : value);
const nextHour = () => toWallClock(Date.now() + HOUR, deviceZone()).replace(/\d\d$/, '00');

const askAndroid = (mode, value, onPicked) =>
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName: ZONE,
    is24Hour: true,
    onValueChange: (_event, date) => onPicked(date),
  });

const WallClockInput = ({ label, value, near, invalid, dateOnly, onChange }) => {
  const [wheels, setWheels] = useState(false);
  const [write, format] = dateOnly ? [localDate, formatDay] : [toWallClock, formatDateTime];
  const store = (date) => onChange(write(date, ZONE));

  const open = () => {
    Keyboard.dismiss();
    const start = asDate(value || near || nextHour());
    if (Platform.OS === 'android') {
      askAndroid('date', start, dateOnly ? store : (day) => askAndroid('time', day, store));
    } else {
      // The wheels report only a turn, so what they first show is taken as chosen.
      if (!value) store(start);
      setWheels(!wheels);
    }
  };

  return (
    <>
      <SelectBox
        label={label}
        text={value ? format(asDate(value), ZONE) : undefined}
        icon="calendar-clock"
        invalid={invalid}
        onPress={open}
      />
      {wheels && !!value && (
        <DateTimePicker
          mode={dateOnly ? 'date' : 'datetime'}
          display="spinner"
          locale={currentLocale().language}
          themeVariant="dark"
          timeZoneName={ZONE}
          value={asDate(value)}
          onValueChange={(_event, date) => store(date)}
        />
      )}
    </>
  );
};

export default WallClockInput;
