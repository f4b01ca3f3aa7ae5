import { t, worded } from '@event-sales/core/language';
import { formatTickets } from '@event-sales/core/money';
import { formatDay } from '@event-sales/core/time';

import { itemsOf } from '../../../api/paging';
import { PickerSheet, attempt } from '../../../components';
import { useCompareWithMutation, useComparisonOptionsInfiniteQuery } from '../dashboardApi';

const NO_COMPARISON = worded({ value: null, label: () => t('No comparison') });

const optionOf = ({ id, name, startsAt, timezone, sold }) => ({
  value: id,
  label: name,
  detail: `${formatDay(startsAt, timezone)} · ${formatTickets(sold)}`,
});

const noteOn = ({ currentData, error }) => {
  if (!currentData) return error?.message ?? t('Loading events…');
  return itemsOf(currentData).length === 0 && t('There is no other event to compare with yet.');
};

const ComparisonPicker = ({ eventId, comparedId = null, ...sheet }) => {
  const query = useComparisonOptionsInfiniteQuery(eventId, { skip: !sheet.visible });
  const [compareWith] = useCompareWithMutation();
  const note = sheet.visible && noteOn(query);
  return (
    <PickerSheet
      title={t('Compare with')}
      options={
        note
          ? [{ value: 'note', label: note, disabled: true }]
          : [NO_COMPARISON, ...itemsOf(query.data).map(optionOf)]
      }
      value={comparedId}
      onChange={(otherId) => attempt(compareWith({ eventId, otherId }).unwrap())}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      {...sheet}
    />
  );
};

export default ComparisonPicker;
