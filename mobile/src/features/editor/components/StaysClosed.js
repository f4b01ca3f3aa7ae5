import { t, worded } from '@event-sales/core/language';
import { useWatch } from 'react-hook-form';

import { Button, Notice } from '../../../components';
import { postponesInVain } from '../eventForm';

const WORDS = worded({
  closed: () =>
    t(
      'Sales have closed, and new dates do not reopen them. To sell for these dates, duplicate the event.',
    ),
  cancelled: () =>
    t(
      'This event is cancelled, and new dates do not bring it back. To sell for these dates, duplicate it.',
    ),
});

export const CLOSED_MEANWHILE = worded({
  title: () => t('This event has just ended'),
  message: () => WORDS.closed,
  action: () => t('Save anyway'),
  cancel: () => t('Keep editing'),
});

/** Shows beside the dates as soon as an event whose sales are over is given an end still to come. */
const StaysClosed = ({ form, event, onDuplicate }) => {
  const [endsAt, timezone] = useWatch({ control: form.control, name: ['endsAt', 'timezone'] });
  if (!postponesInVain({ endsAt, timezone }, event)) return null;
  return (
    <>
      <Notice tone="warning">{WORDS[event.status] ?? WORDS.closed}</Notice>
      <Button
        kind="secondary"
        icon="content-copy"
        label={t('Duplicate instead')}
        onPress={onDuplicate}
      />
    </>
  );
};

export default StaysClosed;
