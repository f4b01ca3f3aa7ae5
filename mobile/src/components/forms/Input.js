import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, size, space } from '../../theme';
import Icon from '../Icon';
import { boxStyle } from './Field';

const Input = ({ icon, right, invalid, onBlur, ...props }) => {
  const [focused, setFocused] = useState(false);
  return (
    <View style={boxStyle({ invalid, focused })}>
      {icon && <Icon name={icon} size={20} tone={focused ? 'accent' : 'faint'} />}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.faint}
        selectionColor={colors.accent}
        style={[styles.input, props.multiline && styles.tall]}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
});

export default Input;
