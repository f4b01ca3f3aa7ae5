import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ProgressBar, Row, RowGroup, Text } from '../../../components';
import { useOffline } from '../../../sync';
import { space } from '../../../theme';
import { TermsRow, useSettlement } from '../../settlement';

const describeOpen = ({ items }) => {
  const open = items.filter(({ balanceCents }) => balanceCents !== 0).length;
  if (open === 0) return t('No open balance');
  return t('{open, plural, one {# open balance} other {# open balances}}', { open });
};

/** How much of the team is on the event, what can be set for all of them, and their money. */
const EventTeamSummary = ({ event, onAdd, onEditPlaces }) => {
  const navigation = useNavigation();
  const offline = useOffline();
  const settlement = useSettlement(event.id).currentData;
  const sellers = event.items.filter(({ role }) => role === 'seller');
  const on = sellers.filter(({ assigned }) => assigned);
  const off = sellers.filter(({ assigned }) => !assigned);
  const forAll = (people, act) => ({
    compact: true,
    kind: 'secondary',
    style: styles.button,
    disabled: offline || people.length === 0,
    onPress: () => act(people),
  });

  return (
    <>
      {sellers.length > 0 && (
        <Card hero>
          <Text variant="figure">
            {t('Sellers on this event: {count, number} of {total, number}', {
              count: on.length,
              total: sellers.length,
            })}
          </Text>
          <ProgressBar value={on.length} max={sellers.length} />
          {!salesAreOver(event) && (
            <View style={styles.buttons}>
              <Button label={t('Add all sellers')} {...forAll(off, onAdd)} />
              <Button label={t('Quota for all')} {...forAll(on, onEditPlaces)} />
            </View>
          )}
        </Card>
      )}
      <RowGroup>
        {settlement ? (
          <TermsRow event={settlement} />
        ) : (
          <Row icon="percent" title={t('Commission')} />
        )}
        <Row
          icon="hand-coin"
          title={t('Settle up')}
          subtitle={settlement && describeOpen(settlement)}
          onPress={() => navigation.navigate('Settlement', { eventId: event.id }, { pop: true })}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});

export default EventTeamSummary;
