import { quotaHint } from '../members';
import { useAssignMemberMutation, useLazyEventTeamQuery } from '../teamApi';
import QuotaSheet from './QuotaSheet';

/** Edits one member's `place` in an event. */
const PlaceSheet = ({ member, eventId, place, ...sheet }) => {
  const [assignMember] = useAssignMemberMutation();
  const [readTeam] = useLazyEventTeamQuery();
  const reread = async () =>
    (await readTeam(eventId).unwrap()).items.find(({ id }) => id === member.id) ?? place;
  return (
    <QuotaSheet
      wholePlace
      of={place}
      hint={quotaHint(member)}
      send={(edit) => assignMember({ membershipId: member.id, eventId, ...edit }).unwrap()}
      reread={reread}
      {...sheet}
    />
  );
};

export default PlaceSheet;
