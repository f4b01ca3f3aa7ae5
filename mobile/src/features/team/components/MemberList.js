import { t } from '@event-sales/core/language';
import { namesakesAmong } from '@event-sales/core/people';
import { useMemo, useState } from 'react';
import { itemsOf } from '../../../api/paging';
import { EmptyState, NobodyMatches, PagedList, Text } from '../../../components';
import { usePolling } from '../../../sync';
import { OpenBalancesCard } from '../../settlement';
import { useTeamMembersInfiniteQuery } from '../teamApi';
import { useAfterPause } from '../../../utils/useAfterPause';
import MemberCard from './MemberCard';
import MemberFilters from './MemberFilters';

// A refund between two pages can move someone from the first onto the second.
const eachOnce = (data) => [...new Map(itemsOf(data).map((one) => [one.id, one])).values()];

const Nobody = ({ search, scope, invite }) => {
  if (search) return <NobodyMatches />;
  return scope.kind === 'event' ? (
    <EmptyState
      icon="account-group"
      title={t('Nobody is on this event')}
      message={t("Choose its team from the event's dashboard.")}
    />
  ) : (
    <EmptyState
      icon="account-group"
      title={t('Invite your first seller.')}
      message={t('Sellers generate tickets within a quota and see only their own sales.')}
      action={{ ...invite, label: t('Invite a seller') }}
    />
  );
};

const MemberList = ({ manager, header, invite }) => {
  const [typed, setTyped] = useState('');
  const search = useAfterPause(typed.trim());
  const [scope, setScope] = useState({ kind: 'all' });
  const [chosenSort, setSort] = useState();
  // Whoever narrows the figures wants to know who sold most.
  const sort = chosenSort ?? (scope.filter && 'sold');

  const query = useTeamMembersInfiniteQuery(
    { organizationId: manager.organizationId, search, sort, ...scope.filter },
    usePolling(),
  );
  const isNamesake = useMemo(
    () => namesakesAmong(eachOnce(query.currentData)),
    [query.currentData],
  );
  const [hasTeam, setHasTeam] = useState(false);
  if (!hasTeam && itemsOf(query.currentData).length > 0) setHasTeam(true);

  return (
    <PagedList
      query={query}
      itemsIn={eachOnce}
      renderItem={({ item }) => <MemberCard member={item} isNamesake={isNamesake(item)} />}
      skeleton={[116, 116, 116]}
      header={
        <>
          {header}
          <OpenBalancesCard />
          {hasTeam && (
            <MemberFilters
              manager={manager}
              search={typed}
              onSearch={setTyped}
              scope={scope}
              onScope={setScope}
              sort={sort ?? 'name'}
              onSort={setSort}
            />
          )}
          {manager.role === 'promoter' && (
            <Text variant="caption" tone="muted">
              {t('Figures cover your own events.')}
            </Text>
          )}
        </>
      }
      empty={<Nobody search={search} scope={scope} invite={invite} />}
    />
  );
};

export default MemberList;
