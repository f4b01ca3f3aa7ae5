import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { colors, inline, space } from '../../../theme';
import { leadLook } from '../../../utils/leads';
import { leadWords } from '../leadWords';

/** Ahead of or behind the earlier event. With nothing to compare, it takes no room. */
const Lead = ({ view, onPress }) => {
  const words = leadWords(view);
  if (!words) return null;
  return (
    <Touchable
      label={`${words.tickets}. ${words.revenue}. ${words.ending}.`}
      accessibilityHint={t('Chooses another event to compare with')}
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="label" tone={leadLook(words.difference).tone}>
        {words.tickets}
      </Text>
      <View style={inline}>
        <View style={styles.words}>
          {[words.revenue, words.ending].map((line, place) => (
            <Text key={place} variant="caption" tone="muted">
              {line}
            </Text>
          ))}
        </View>
        <Icon name="chevron-down" size={20} tone="muted" />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
});

export default Lead;
