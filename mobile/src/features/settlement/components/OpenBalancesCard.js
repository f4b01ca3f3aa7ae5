import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../../components';
import { useFreshness, usePolling } from '../../../sync';
import { inline, space } from '../../../theme';
import { useOpenBalancesInfiniteQuery } from '../settlementApi';
import CurrencyTotals from './CurrencyTotals';

/** What is open over all events, a line for each currency. With nothing open it takes no room. */
const OpenBalancesCard = () => {
  const navigation = useNavigation();
  const query = useOpenBalancesInfiniteQuery(undefined, usePolling());
  useFreshness(query);
  const totals = query.currentData?.pages[0].totals;
  if (!totals?.length) return null;
  return (
    <Card hero style={styles.card} onPress={() => navigation.navigate('OpenBalances')}>
      <View style={styles.top}>
        <Text variant="detail" tone="muted" style={styles.title}>
          {t('Open balances')}
        </Text>
        <Text variant="label" tone="accent">
          {t('Settle up')}
        </Text>
        <Icon name="chevron-right" size={20} tone="accent" />
      </View>
      <CurrencyTotals totals={totals} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  top: inline,
  title: { flex: 1 },
});

export default OpenBalancesCard;
