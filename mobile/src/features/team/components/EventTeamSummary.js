import { formatCount } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ProgressBar, Row, RowGroup, salesAreOver, Text } from '../../../components';
import { useOffline } from '../../../sync';
import { space } from '../../../theme';
import { TermsRow, useSettlement } from '../../settlement';

const describeOpen = ({ items }) => {
  const open = items.filter(({ balanceCents }) => balanceCents !== 0).length;
  if (open === 0) return 'No open balance';
  return open === 1 ? '1 open balance' : `${formatCount(open)} open balances`;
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
          <Text variant="figure">{`Sellers on this event: ${formatCount(on.length)} of ${formatCount(sellers.length)}`}</Text>
          <ProgressBar value={on.length} max={sellers.length} />
          {!salesAreOver(event) && (
            <View style={styles.buttons}>
              <Button label="Add all sellers" {...forAll(off, onAdd)} />
              <Button label="Quota for all" {...forAll(on, onEditPlaces)} />
            </View>
          )}
        </Card>
      )}
      <RowGroup>
        {settlement ? <TermsRow event={settlement} /> : <Row icon="percent" title="Commission" />}
        <Row
          icon="hand-coin"
          title="Settle up"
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
