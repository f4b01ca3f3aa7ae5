import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { Button, EventStateNote, FormScreen, QueryView } from '../../../components';
import InviteForm from '../components/InviteForm';
import InviteResults from '../components/InviteResults';
import { getsInvited } from '../invitations';
import { useManager } from '../members';
import { useEventTeamQuery } from '../teamApi';

const titleFor = (people) => {
  if (!people) return t('Invite to the team');
  return people.length === 1 && getsInvited(people[0]) ? t('Invitation ready') : t('Invitations');
};

const InviteScreen = ({ navigation, route }) => {
  const { organizationId, eventId } = route.params;
  const eventQuery = useEventTeamQuery(eventId, { skip: !eventId });
  const [people, setPeople] = useState(null);
  const formFor = (event) => (
    <>
      <EventStateNote event={event} />
      <InviteForm
        organizationId={organizationId}
        event={salesAreOver(event) ? undefined : event}
        onInvited={setPeople}
      />
    </>
  );
  const form = eventId ? (
    <QueryView query={eventQuery} skeleton={[140, 76]}>
      {formFor}
    </QueryView>
  ) : (
    formFor()
  );
  return (
    <FormScreen
      // The results open at the top, wherever the form was scrolled to.
      key={people ? 'results' : 'form'}
      title={titleFor(people)}
      subtitle={useManager(organizationId)?.organizationName}
      actions={
        people && (
          <Button compact kind="quiet" label={t('Done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      {people ? <InviteResults people={people} /> : form}
    </FormScreen>
  );
};

export default InviteScreen;
