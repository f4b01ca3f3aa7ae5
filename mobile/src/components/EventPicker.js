import { t } from '@event-sales/core/language';
import { useState } from 'react';

import SelectBox from './forms/SelectBox';
import PickerSheet from './overlays/PickerSheet';
import { useEventOptions } from './useEventOptions';

const EventPicker = ({ eventId, name, onChange }) => {
  const [open, setOpen] = useState(false);
  const options = useEventOptions(open);
  return (
    <>
      <SelectBox
        label={t('Event')}
        text={name ?? options.find(({ value }) => value === eventId)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={t('Event')}
        options={options}
        value={eventId}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default EventPicker;
