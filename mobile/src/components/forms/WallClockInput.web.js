import { View } from 'react-native';

import { colors, fonts, size, space } from '../../theme';
import { boxStyle } from './Field';

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: size.control - 2,
  padding: `0 ${space.md}px 0 0`,
  border: 0,
  background: colors.clear,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: 16,
};

const WallClockInput = ({ ref, label, value, invalid, dateOnly, onChange }) => (
  <View style={boxStyle({ invalid })}>
    <input
      ref={ref}
      type={dateOnly ? 'date' : 'datetime-local'}
      // Without a maximum, the year takes six digits.
      max={dateOnly ? '9999-12-31' : '9999-12-31T23:59'}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      style={inputStyle}
    />
  </View>
);

export default WallClockInput;
