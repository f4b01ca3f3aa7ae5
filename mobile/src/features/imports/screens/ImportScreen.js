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
      title={status === 'draft' ? 'Preview' : 'Import'}
      subtitle={name}
      onRefresh={query.refetch}
    >
      <EventStateNote event={eventQuery.currentData} />
      {query.error?.status === 404 ? (
        <EmptyState
          icon="file-clock"
          title="This preview is gone"
          message="A file waits an hour for you to confirm it. Nothing was imported."
          action={{ label: 'Start again', onPress: () => navigation.popTo('Imports', { eventId }) }}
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
