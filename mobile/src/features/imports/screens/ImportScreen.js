import { t } from '@event-sales/core/language';

import { EmptyState, EventStateNote, QueryView, Screen } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import Draft from '../components/Draft';
import Outcome from '../components/Outcome';
import { useImport } from '../importsApi';

const SKELETON = [220, 52];

const ImportScreen = ({ navigation, route, eventQuery }) => {
  const { eventId, importId } = route.params;
  const query = useImport(importId);
  const { name, status } = query.currentData ?? {};
  const Body = status === 'draft' ? Draft : Outcome;
  return (
    <Screen
      title={status === 'draft' ? t('Preview') : t('Import|one that was made')}
      subtitle={name}
      onRefresh={query.refetch}
    >
      <EventStateNote event={eventQuery.currentData} />
      {query.error?.status === 404 && eventQuery.currentData?.role === 'organizer' ? (
        <EmptyState
          icon="file-clock"
          title={t('This preview is gone')}
          message={t('A file waits an hour for you to confirm it. Nothing was imported.')}
          action={{
            label: t('Start again'),
            onPress: () => navigation.popTo('Imports', { eventId }),
          }}
        />
      ) : (
        <QueryView query={eventQuery} skeleton={SKELETON}>
          {(event) => (
            <QueryView query={query} skeleton={SKELETON}>
              {(record) => <Body record={record} event={event} />}
            </QueryView>
          )}
        </QueryView>
      )}
    </Screen>
  );
};

export default withLiveDashboard(ImportScreen);
