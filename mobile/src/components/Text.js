import { Text as NativeText } from 'react-native';

import { colors, typeScale } from '../theme';

const Text = ({ variant = 'body', tone = 'text', align, style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[typeScale[variant], { color: colors[tone], textAlign: align }, style]}
    {...props}
  />
);

export default Text;
