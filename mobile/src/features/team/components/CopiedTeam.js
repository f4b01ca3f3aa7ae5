import { formatCount } from '@event-sales/core/money';
import { useController } from 'react-hook-form';
import { Row, RowGroup, Toggle } from '../../../components';
import { useEventTeamQuery } from '../teamApi';

const TITLE = 'Keep the team';

const describeTeam = ({ items, role }) => {
  const { length } = items.filter(
    (one) => one.assigned && (one.role === 'seller' || role === 'organizer'),
  );
  if (length === 0) return 'Nobody is on the original, so only its commission is kept';
  return length === 1
    ? '1 person, with their quota and commission'
    : `${formatCount(length)} people, with their quotas and commission`;
};

/** The switch `copyTeam` of the form that duplicates `original`. */
const CopiedTeam = ({ form, original }) => {
  const { field } = useController({ control: form.control, name: 'copyTeam' });
  const team = useEventTeamQuery(original.id).currentData;
  return (
    <RowGroup title="Team">
      <Row
        icon="account-group"
        title={TITLE}
        subtitle={team && describeTeam(team)}
        right={<Toggle label={TITLE} value={field.value} onChange={field.onChange} />}
      />
    </RowGroup>
  );
};

export default CopiedTeam;
