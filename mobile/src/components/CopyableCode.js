import { t } from '@event-sales/core/language';
import { StyleSheet, View } from 'react-native';

import { copyText } from '../services/clipboard';
import { colors, inline, outline, radius, space } from '../theme';
import { attempt } from './attempt';
import IconButton from './IconButton';
import Text from './Text';

const CopyableCode = ({ name, code, variant = 'figure' }) => (
  <View style={styles.box}>
    <Text selectable variant={variant} tone="accent" style={styles.code}>
      {code}
    </Text>
    <IconButton
      icon="content-copy"
      label={t('Copy the {name}', { name })}
      onPress={() => attempt(copyText(code), t('Copied'))}
    />
  </View>
);

const styles = StyleSheet.create({
  box: {
    ...inline,
    ...outline,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  code: { flex: 1, minWidth: 0, letterSpacing: 1 },
});

export default CopyableCode;
