import { t } from '@event-sales/core/language';
import { namesakesAmong, plainName } from '@event-sales/core/people';
import { useCallback, useMemo, useState } from 'react';

import { nameOf } from '../utils/people';
import SearchBox, { SEARCH_FROM } from './forms/SearchBox';
import NobodyMatches from './NobodyMatches';

const wordsOf = (person) => plainName(`${nameOf(person)} ${person.email ?? ''}`);

/** For a reply whose `items` are people. A long list gets a `searchBox`, which `matchesIn` obeys. */
export const usePeopleSearch = (reply) => {
  const people = reply?.items;
  const [search, setSearch] = useState('');
  const wanted = plainName(search);
  return {
    isNamesake: useMemo(() => namesakesAmong(people ?? []), [people]),
    matchesIn: useCallback(
      (data) => (data?.items ?? []).filter((person) => !wanted || wordsOf(person).includes(wanted)),
      [wanted],
    ),
    searchBox: (people?.length >= SEARCH_FROM || !!search) && (
      <SearchBox label={t('Search by name or email')} value={search} onChange={setSearch} />
    ),
    noMatch: !!wanted && <NobodyMatches />,
  };
};
