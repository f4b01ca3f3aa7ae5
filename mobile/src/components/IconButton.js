import { StyleSheet } from 'react-native';

import { centered, colors, radius, size } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, kind = 'plain', tone = 'text', style, ...props }) => (
  <Touchable style={[styles.button, styles[kind], style]} {...props}>
    <Icon name={icon} tone={kind === 'accent' ? 'onAccent' : tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { ...centered, width: size.target, height: size.target, borderRadius: radius.round },
  accent: { backgroundColor: colors.accent },
  raised: { backgroundColor: colors.track },
});

export default IconButton;
