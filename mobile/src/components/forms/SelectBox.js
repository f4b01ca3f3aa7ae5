import { t } from '@event-sales/core/language';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { boxStyle } from './Field';

/** Looks like an input and opens a picker. It is spoken as "label: text". */
const SelectBox = ({ label, text, placeholder = t('Choose'), icon, invalid, ...props }) => (
  <Touchable label={`${label}: ${text ?? placeholder}`} style={boxStyle({ invalid })} {...props}>
    <Text tone={text ? 'text' : 'faint'} numberOfLines={2} style={styles.text}>
      {text ?? placeholder}
    </Text>
    <Icon name={icon ?? 'chevron-down'} tone="muted" style={styles.icon} />
  </Touchable>
);

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: space.sm },
  icon: { marginRight: space.sm },
});

export default SelectBox;
