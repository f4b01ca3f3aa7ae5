import { deviceZone, formatDateTime, HOUR, toWallClock } from '@event-sales/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import SelectBox from './SelectBox';

// The pickers run in UTC, where every wall clock exists once, whatever zone the phone is in.
const ZONE = 'UTC';
const asDate = (wallClock) => new Date(`${wallClock}:00Z`);
const nextHour = () => toWallClock(Date.now() + HOUR, deviceZone()).replace(/\d\d$/, '00');

const askAndroid = (mode, value, onPicked) =>
  DateTimePickerAndroid.open({
    mode,
    value,
    timeZoneName: ZONE,
    is24Hour: true,
    onValueChange: (_event, date) => onPicked(date),
  });

const WallClockInput = ({ label, value, near, invalid, onChange }) => {
  const [wheels, setWheels] = useState(false);
  const store = (date) => onChange(toWallClock(date, ZONE));

  const open = () => {
    Keyboard.dismiss();
    const start = asDate(value || near || nextHour());
    if (Platform.OS === 'android') {
      askAndroid('date', start, (day) => askAndroid('time', day, store));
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
        text={value ? formatDateTime(asDate(value), ZONE) : undefined}
        icon="calendar-clock"
        invalid={invalid}
        onPress={open}
      />
      {wheels && !!value && (
        <DateTimePicker
          mode="datetime"
          display="spinner"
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
