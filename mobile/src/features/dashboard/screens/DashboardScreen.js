import { t } from '@event-sales/core/language';

import { EventStateNote, IconButton, Screen, useSheet } from '../../../components';
import { useWide } from '../../../services/panes';
import { withLiveDashboard } from '../../../sync';
import { FollowButton } from '../../alerts';
import { whyNoMore } from '../../tickets';
import DashboardCards from '../components/DashboardCards';
import DashboardMenu from '../components/DashboardMenu';
import EventView from '../components/EventView';
import Headline from '../components/Headline';
import { whenAndWhere } from '../shownFigures';

const DETAILS_SKELETON = [52, 44, 340];

const DashboardScreen = ({ route, navigation, eventQuery }) => {
  const { eventId } = route.params;
  // Until the dashboard comes, the event's row in the list gives its name and totals.
  const { totals } = eventQuery;
  const event = eventQuery.currentData ?? totals;
  const sheet = useSheet();
  const wide = useWide();

  return (
    <Screen
      broad
      title={event?.name ?? t('Event')}
      subtitle={event && whenAndWhere(event)}
      onRefresh={eventQuery.refetch}
      actions={
        event && (
          <>
            {wide && (
              <IconButton
                icon="fullscreen"
                label={t('Wall view')}
                onPress={() => navigation.navigate('Wall', { eventId })}
              />
            )}
            <FollowButton eventId={eventId} />
            <DashboardMenu
              id={eventId}
              role={event.role}
              status={event.status}
              endsAt={event.endsAt}
              noMore={whyNoMore(event)}
              onSheet={sheet.open}
            />
          </>
        )
      }
    >
      {totals && (
        <>
          <EventStateNote event={totals} />
          <Headline view={{ event: totals }} />
        </>
      )}
      <EventView
        query={eventQuery}
        skeleton={totals ? DETAILS_SKELETON : [150, ...DETAILS_SKELETON]}
      >
        {() => <DashboardCards key={eventId} eventQuery={eventQuery} sheet={sheet} />}
      </EventView>
    </Screen>
  );
};

export default withLiveDashboard(DashboardScreen);
