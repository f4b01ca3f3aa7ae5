import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';

import { useEventChoicesInfiniteQuery } from '../api/eventChoices';
import { itemsOf } from '../api/paging';
import { useLanguage } from '../utils/language';
import { joined } from '../utils/lists';
import { eventState } from './EventState';

const markOf = (event, hasEnded) =>
  hasEnded && event.status !== 'cancelled' ? t('Ended') : eventState(event)?.label;

// Each further page would otherwise format every earlier event again.
const optionOf = weakMapMemoize((event, hasEnded, _locale) => ({
  value: event.id,
  organizationId: event.organizationId,
  label: event.name,
  detail: joined(
    markOf(event, hasEnded),
    formatDateTime(event.startsAt, event.timezone),
    event.organizationName,
  ),
}));

/** The person's events as the options of a `PickerSheet`. */
export const useEventOptions = (open) => {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useEventChoicesInfiniteQuery();

  // The sheet searches only what it has been given, so it is given every page.
  useEffect(() => {
    if (open && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [open, hasNextPage, isFetching, isError, fetchNextPage]);

  const locale = useLanguage();
  return useMemo(
    () =>
      itemsOf(data).map((event) => optionOf(event, Date.parse(event.endsAt) <= Date.now(), locale)),
    [data, locale],
  );
};
