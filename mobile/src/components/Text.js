import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { colors, typeScale } from '../theme';

const Text = ({ variant = 'body', tone = 'text', align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[variants[variant], tones[tone], align && { textAlign: align }, style]}
    {...props}
  />
);

const variants = StyleSheet.create(typeScale);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);

export default memo(Text);
