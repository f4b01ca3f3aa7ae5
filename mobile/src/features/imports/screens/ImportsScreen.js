import { t } from '@event-sales/core/language';

import { EventStateNote, PagedList, Screen, SectionHead } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import ChooseFile from '../components/ChooseFile';
import ImportCard from '../components/ImportCard';
import { useImports } from '../importsApi';

const ImportsScreen = ({ navigation, route, eventQuery }) => {
  const { eventId } = route.params;
  const event = eventQuery.currentData;
  const query = useImports(eventId);
  const open = ({ id }) => navigation.navigate('Import', { eventId, importId: id });
  return (
    <Screen title={t('Import sales')} subtitle={event?.name} scroll={false}>
      <PagedList
        query={query}
        skeleton={[96, 96]}
        header={
          <>
            {event && <EventStateNote event={event} />}
            {event?.role === 'organizer' && <ChooseFile eventId={eventId} />}
            {query.currentData?.pages[0].items.length > 0 && (
              <SectionHead title={t('Imported so far')} />
            )}
          </>
        }
        renderItem={({ item }) =>
          event ? <ImportCard record={item} event={event} onPress={() => open(item)} /> : null
        }
      />
    </Screen>
  );
};

export default withLiveDashboard(ImportsScreen);
