import { t } from '@event-sales/core/language';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../services/panes';
import { colors, inline, space } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

const Header = ({ title, subtitle, actions, onBack }) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const { topKey } = usePane();
  const back = onBack ?? (isFirst || key === topKey ? null : () => navigation.goBack());
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.line, back && styles.lineWithBack]}>
        {back && <IconButton icon="arrow-left" label={t('Back')} onPress={back} />}
        <View style={styles.words}>
          <Text
            role="heading"
            aria-level={1}
            variant={back || subtitle ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  line: {
    ...inline,
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  lineWithBack: { paddingLeft: space.xs, paddingRight: space.sm },
  words: { flex: 1 },
});

export default Header;
