import { t } from '@event-sales/core/language';
import { useController } from 'react-hook-form';
import { Row, RowGroup, Toggle } from '../../../components';
import { useEventTeamQuery } from '../teamApi';

const describeTeam = ({ items, role }) => {
  const { length } = items.filter(
    (one) => one.assigned && (one.role === 'seller' || role === 'organizer'),
  );
  if (length === 0) return t('Nobody is on the original, so only its commission is kept');
  return t(
    '{count, plural, one {# person, with their quota and commission} other {# people, with their quotas and commission}}',
    { count: length },
  );
};

/** The switch `copyTeam` of the form that duplicates `original`. */
const CopiedTeam = ({ form, original }) => {
  const { field } = useController({ control: form.control, name: 'copyTeam' });
  const team = useEventTeamQuery(original.id).currentData;
  return (
    <RowGroup title={t('Team')}>
      <Row
        icon="account-group"
        title={t('Keep the team')}
        subtitle={team && describeTeam(team)}
        right={<Toggle label={t('Keep the team')} value={field.value} onChange={field.onChange} />}
      />
    </RowGroup>
  );
};

export default CopiedTeam;
