import { t } from '@event-sales/core/language';
import { formatClock, MINUTE } from '@event-sales/core/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerSheet, SelectBox, Text } from '../../../components';
import { space } from '../../../theme';
import SettingRow from './SettingRow';

// Late, since these people work nights.
const AT_FIRST = { from: '02:00', until: '10:00' };

const HALF_HOURS = Array.from({ length: 48 }, (_, half) => formatClock(half * 30 * MINUTE, 'UTC'));

const ClockChoice = ({ label, value, taken, onChange }) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.choice}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <SelectBox label={label} text={value} onPress={() => setChoosing(true)} />
      <PickerSheet
        visible={choosing}
        title={label}
        options={HALF_HOURS.map((time) => ({ value: time, label: time, disabled: time === taken }))}
        value={value}
        onChange={onChange}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
};

const QuietHours = ({ hours, disabled, onChange }) => (
  <View>
    <SettingRow
      icon="weather-night"
      title={t('Quiet hours')}
      subtitle={t('What sells meanwhile waits for one alert')}
      value={!!hours}
      disabled={disabled}
      onChange={(on) => onChange(on ? AT_FIRST : null)}
    />
    {hours && (
      <View style={styles.times}>
        <ClockChoice
          label={t('Quiet from')}
          value={hours.from}
          taken={hours.until}
          onChange={(from) => onChange({ ...hours, from })}
        />
        <ClockChoice
          label={t('Quiet until')}
          value={hours.until}
          taken={hours.from}
          onChange={(until) => onChange({ ...hours, until })}
        />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: space.md, paddingBottom: space.md },
  choice: { flex: 1, gap: space.xs },
});

export default QuietHours;
