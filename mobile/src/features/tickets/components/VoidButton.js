import { t } from '@event-sales/core/language';

import { attempt, Button, confirm } from '../../../components';
import { useOffline } from '../../../sync';
import { useVoidTicketMutation } from '../ticketsApi';

const VoidButton = ({ ticket: { id, code } }) => {
  const [voidTicket] = useVoidTicketMutation();
  const offline = useOffline();

  const askToVoid = async () => {
    const confirmed = await confirm({
      title: t('Void ticket {code}?', { code }),
      message: t('It will admit nobody, and its seat is freed. This cannot be undone.'),
      action: t('Void'),
      danger: true,
    });
    if (confirmed) await attempt(voidTicket(id).unwrap(), t('Ticket voided'));
  };

  return (
    <Button
      compact
      kind="danger"
      label={t('Void')}
      aria-label={t('Void ticket {code}', { code })}
      disabled={offline}
      onPress={askToVoid}
    />
  );
};

export default VoidButton;
