import { formatDateTime } from '@event-sales/core/time';
import { useEffect, useMemo, useState } from 'react';

import { itemsOf } from '../../../api/paging';
import { PickerSheet, SelectBox } from '../../../components';
import { useEventChoicesInfiniteQuery } from '../statisticsApi';

const optionOf = (event) => ({
  value: event.id,
  label: event.name,
  detail: `${formatDateTime(event.startsAt, event.timezone)} · ${event.organizationName}`,
});

const EventPicker = ({ eventId, name, onChange }) => {
  const [open, setOpen] = useState(false);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useEventChoicesInfiniteQuery();
  const options = useMemo(() => itemsOf(data).map(optionOf), [data]);

  // The sheet searches only what it has been given, so it is given every page.
  useEffect(() => {
    if (open && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [open, hasNextPage, isFetching, isError, fetchNextPage]);

  return (
    <>
      <SelectBox
        label="Event"
        text={name ?? options.find(({ value }) => value === eventId)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title="Event"
        options={options}
        value={eventId}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default EventPicker;
