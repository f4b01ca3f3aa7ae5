import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState, Pill, QueryView, Screen, useSheet } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import { describeTurnout } from '../../tickets';
import DoorDesk from '../components/DoorDesk';
import PartySheet from '../components/PartySheet';
import Verdict from '../components/Verdict';
import { useArrivals } from '../doorApi';
import { useAdmissions } from '../useAdmissions';

const CANCELLED = worded({
  icon: 'cancel',
  tone: 'error',
  title: () => t('This event is cancelled.'),
  message: () => t('Its tickets admit nobody.'),
});
const OFF_DUTY = worded({
  icon: 'door-closed',
  title: () => t('You are not on door duty'),
  message: () => t("An organizer or promoter can switch it on in the event's Team."),
});

const Headcount = ({ eventId }) => {
  const arrivals = useArrivals(eventId);
  return arrivals && <Pill tone="good" label={describeTurnout(arrivals.admitted, arrivals.sold)} />;
};

const DoorScreen = ({ route, eventQuery }) => {
  const { eventId } = route.params;
  const event = eventQuery.currentData;
  const door = useAdmissions(eventId);
  const party = useSheet();
  const [typed, setTyped] = useState('');

  const openParty = (order) => {
    Keyboard.dismiss();
    door.dismiss();
    party.open(order);
  };
  const admitParty = (request) => {
    party.props.onClose();
    setTyped('');
    return door.admit(request);
  };

  const desk = () => {
    if (event.status === 'cancelled') return <EmptyState {...CANCELLED} />;
    if (event.ownSales && !event.door) return <EmptyState {...OFF_DUTY} />;
    return (
      <DoorDesk
        event={event}
        door={door}
        typed={typed}
        onType={setTyped}
        isChoosing={party.props.visible}
        onParty={openParty}
      />
    );
  };

  return (
    <View style={styles.page}>
      <Screen
        title={t('Door')}
        subtitle={event?.name}
        scroll={false}
        actions={event && !event.ownSales && <Headcount eventId={eventId} />}
      >
        <QueryView query={eventQuery} skeleton={[52, 320]}>
          {desk}
        </QueryView>
      </Screen>
      {event && door.verdict && (
        <Verdict verdict={door.verdict} timezone={event.timezone} door={door} onParty={openParty} />
      )}
      {event && party.subject && (
        <PartySheet
          key={party.key}
          event={event}
          opened={party.subject}
          onAdmit={admitParty}
          onUndo={door.undo}
          {...party.props}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });

export default withLiveDashboard(DoorScreen);
