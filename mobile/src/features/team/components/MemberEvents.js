import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { itemsOf } from '../../../api/paging';
import {
  attempt,
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Pill,
  useSheet,
} from '../../../components';
import { useOffline, usePolling } from '../../../sync';
import {
  useAssignMemberMutation,
  useTeamMemberEventsInfiniteQuery,
  useUnassignMemberMutation,
} from '../teamApi';
import { askToRemove } from '../useEventTeamChanges';
import AssignableEvents from './AssignableEvents';
import MemberEventCard from './MemberEventCard';
import PlaceSheet from './PlaceSheet';

const eventIdOf = ({ eventId }) => eventId;

const MemberEvents = ({ member, header, isOrganizer, onRefresh }) => {
  const query = useTeamMemberEventsInfiniteQuery(member.id, usePolling());
  const [assignMember] = useAssignMemberMutation();
  const [unassignMember] = useUnassignMemberMutation();
  const [adding, setAdding] = useState(false);
  const place = useSheet();
  const offline = useOffline();

  const isSeller = member.role === 'seller';
  const needsAssigning = member.role !== 'organizer' && !member.left;
  const mayAssign = needsAssigning && (isOrganizer || isSeller);
  const assign = (eventId) => assignMember({ membershipId: member.id, eventId }).unwrap();

  const remove = async ({ eventId, name }) => {
    if (!(await askToRemove(member, { name }))) return;
    await attempt(
      unassignMember({ membershipId: member.id, eventId }).unwrap(),
      t('Removed from {name}', { name }),
    );
  };

  const controlsFor = (event) => {
    if (!event.assigned) return needsAssigning && <Pill label={t('Removed')} tone="muted" />;
    return (
      mayAssign && (
        <>
          {isSeller && !salesAreOver(event) && (
            <IconButton
              icon="pencil"
              label={t('Edit the quota for {name}', { name: event.name })}
              disabled={offline}
              onPress={() => place.open(event)}
            />
          )}
          <IconButton
            icon="close"
            tone="muted"
            label={t('Remove from {name}', { name: event.name })}
            disabled={offline}
            onPress={() => remove(event)}
          />
        </>
      )
    );
  };

  return (
    <>
      <PagedList
        query={query}
        onRefresh={onRefresh}
        keyExtractor={eventIdOf}
        skeleton={[116, 116]}
        header={
          <>
            {header}
            {mayAssign && (
              <Button
                kind="secondary"
                icon="plus"
                label={t('Add to an event')}
                disabled={offline}
                onPress={() => setAdding(true)}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <MemberEventCard member={member} event={item} controls={controlsFor(item)} />
        )}
        empty={
          <EmptyState
            icon="calendar-blank"
            title={t('No events yet')}
            message={t('Each event that they are added to or sell for shows here.')}
          />
        }
      />
      <AssignableEvents
        visible={adding}
        organizationId={member.organizationId}
        taken={itemsOf(query.currentData)
          .filter(({ assigned }) => assigned)
          .map(eventIdOf)}
        onChoose={({ id, name }) => attempt(assign(id), t('Added to {name}', { name }))}
        onClose={() => setAdding(false)}
      />
      {place.subject && (
        <PlaceSheet
          key={place.key}
          title={place.subject.name}
          member={member}
          eventId={place.subject.eventId}
          place={place.subject}
          {...place.props}
        />
      )}
    </>
  );
};

export default MemberEvents;
