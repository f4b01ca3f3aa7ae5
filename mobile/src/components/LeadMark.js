import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { inline } from '../theme';
import { leadLook } from '../utils/leads';
import Icon from './Icon';
import Text from './Text';

/** A few words on how a figure stands against an earlier one, with an arrow in their colour. */
const LeadMark = ({ difference, words }) => {
  const { icon, tone } = leadLook(difference);
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.words}>
        {words}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { ...inline, gap: 3 },
  words: { flexShrink: 1 },
});

export default memo(LeadMark);
