import { limits } from '@event-sales/core/limits';
import { useEffect, useState } from 'react';
import { itemsOf } from '../../../api/paging';
import { EmptyState, Input, PagedList, Text } from '../../../components';
import { usePolling } from '../../../sync';
import { useTeamMembersInfiniteQuery } from '../teamApi';
import MemberCard from './MemberCard';

const SEARCH_FROM = 9;
const TYPING_PAUSE_MS = 250;

const MemberList = ({ manager, header, invite }) => {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const query = useTeamMembersInfiniteQuery(
    { organizationId: manager.organizationId, search },
    usePolling(),
  );
  const [searchable, setSearchable] = useState(false);
  if (!searchable && itemsOf(query.currentData).length >= SEARCH_FROM) setSearchable(true);

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <MemberCard member={item} />}
      skeleton={[116, 116, 116]}
      header={
        <>
          {header}
          {searchable && (
            <Input
              icon="magnify"
              aria-label="Search by name or email"
              placeholder="Search by name or email"
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={limits.emailLength}
              value={typed}
              onChangeText={setTyped}
            />
          )}
          {manager.role === 'promoter' && (
            <Text variant="caption" tone="muted">
              Figures cover your own events.
            </Text>
          )}
        </>
      }
      empty={
        search ? (
          <EmptyState icon="account-search" title="Nobody matches" message="Try fewer letters." />
        ) : (
          <EmptyState
            icon="account-group"
            title="Invite your first seller."
            message="Sellers generate tickets within a quota and see only their own sales."
            action={{ ...invite, label: 'Invite a seller' }}
          />
        )
      }
    />
  );
};

export default MemberList;
