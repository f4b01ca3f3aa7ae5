import { t } from '@event-sales/core/language';
import { useState } from 'react';

import { membershipsAs, useProfile } from '../../../api/profileApi';
import { EmptyState, FormScreen, QueryView } from '../../../components';
import EventForm from '../components/EventForm';
import { useEventToEditQuery } from '../editorApi';

const NotAllowed = () => (
  <EmptyState
    icon="lock-outline"
    title={t('For organizers and promoters')}
    message={t('Ask your organizer to create or change an event.')}
  />
);

const NewEvent = () => {
  const memberships = membershipsAs(useProfile(), 'organizer', 'promoter');
  return (
    <FormScreen title={t('New event')}>
      {memberships.length > 0 ? <EventForm memberships={memberships} /> : <NotAllowed />}
    </FormScreen>
  );
};

const StoredEvent = ({ id, asCopy }) => {
  const [typed, setTyped] = useState(null);
  const copying = asCopy || !!typed;
  return (
    <FormScreen title={copying ? t('Duplicate event') : t('Edit event')}>
      <QueryView query={useEventToEditQuery(id)} skeleton={[72, 72, 72, 72, 72]}>
        {(event) => {
          if (event.role === 'seller') return <NotAllowed />;
          return copying ? (
            <EventForm key="copy" original={event} typed={typed} />
          ) : (
            <EventForm saved={event} onDuplicate={setTyped} />
          );
        }}
      </QueryView>
    </FormScreen>
  );
};

const EventEditorScreen = ({ route }) => {
  const { eventId, duplicateOf } = route.params ?? {};
  const id = duplicateOf ?? eventId;
  return id ? <StoredEvent key={id} id={id} asCopy={!!duplicateOf} /> : <NewEvent />;
};

export default EventEditorScreen;
