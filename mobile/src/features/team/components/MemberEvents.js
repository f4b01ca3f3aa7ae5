import { formatCount } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';
import { useState } from 'react';
import { itemsOf } from '../../../api/paging';
import {
  attempt,
  Button,
  Card,
  confirm,
  EmptyState,
  IconButton,
  PagedList,
  Pill,
  Row,
} from '../../../components';
import { useOffline, usePolling } from '../../../sync';
import { nameOf } from '../members';
import {
  useAssignMemberMutation,
  useTeamMemberEventsInfiniteQuery,
  useUnassignMemberMutation,
} from '../teamApi';
import EventPicker from './EventPicker';
import Figures from './Figures';
import QuotaSheet from './QuotaSheet';

const eventIdOf = ({ eventId }) => eventId;

const quotaHint = ({ generationQuota }) =>
  `Tickets they may generate. Leave empty for ${generationQuota === null ? 'no limit' : `their default of ${formatCount(generationQuota)}`}.`;

const MemberEvents = ({ member, header, isOrganizer, onRefresh }) => {
  const query = useTeamMemberEventsInfiniteQuery(member.id, usePolling());
  const [assignMember] = useAssignMemberMutation();
  const [unassignMember] = useUnassignMemberMutation();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState({ open: false });
  const offline = useOffline();

  const isSeller = member.role === 'seller';
  const needsAssigning = member.role !== 'organizer' && !member.left;
  const mayAssign = needsAssigning && (isOrganizer || isSeller);
  const assign = (eventId, quota) =>
    assignMember({ membershipId: member.id, eventId, quota }).unwrap();

  const remove = async ({ eventId, name }) => {
    const confirmed = await confirm({
      title: `Remove ${nameOf(member)} from ${name}?`,
      message: 'They stop seeing the event at once. Their sales and tickets remain.',
      action: 'Remove',
      danger: true,
    });
    if (!confirmed) return;
    await attempt(
      unassignMember({ membershipId: member.id, eventId }).unwrap(),
      `Removed from ${name}`,
    );
  };

  const controlsFor = (event) => {
    if (!event.assigned) return needsAssigning && <Pill label="Removed" tone="muted" />;
    return (
      mayAssign && (
        <>
          {isSeller && (
            <IconButton
              icon="pencil"
              label={`Edit the quota for ${event.name}`}
              disabled={offline}
              onPress={() => setEditing({ ...event, open: true })}
            />
          )}
          <IconButton
            icon="close"
            tone="muted"
            label={`Remove from ${event.name}`}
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
                label="Add to an event"
                disabled={offline}
                onPress={() => setAdding(true)}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <Card role="group" aria-label={item.name}>
            <Row
              title={item.name}
              subtitle={formatDateTime(item.startsAt, item.timezone)}
              right={controlsFor(item)}
            />
            <Figures of={item} currency={member} quota={item.assigned ? item.quotaInForce : null} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="calendar-blank"
            title="No events yet"
            message="Each event that they are added to or sell for shows here."
          />
        }
      />
      <EventPicker
        visible={adding}
        organizationId={member.organizationId}
        taken={itemsOf(query.currentData)
          .filter(({ assigned }) => assigned)
          .map(eventIdOf)}
        onChoose={({ id, name }) => attempt(assign(id), `Added to ${name}`)}
        onClose={() => setAdding(false)}
      />
      <QuotaSheet
        visible={editing.open}
        title={editing.name}
        hint={quotaHint(member)}
        quota={editing.quota}
        onSave={(quota) => assign(editing.eventId, quota)}
        onClose={() => setEditing({ ...editing, open: false })}
      />
    </>
  );
};

export default MemberEvents;
