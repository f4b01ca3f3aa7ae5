import { attempt, Button, confirm } from '../../../components';
import { useOffline } from '../../../sync';
import { useVoidTicketMutation } from '../ticketsApi';

const VoidButton = ({ ticket: { id, code } }) => {
  const [voidTicket] = useVoidTicketMutation();
  const offline = useOffline();

  const askToVoid = async () => {
    const confirmed = await confirm({
      title: `Void ticket ${code}?`,
      message: 'It will admit nobody, and its seat is freed. This cannot be undone.',
      action: 'Void',
      danger: true,
    });
    if (confirmed) await attempt(voidTicket(id).unwrap(), 'Ticket voided');
  };

  return (
    <Button
      compact
      kind="danger"
      label="Void"
      aria-label={`Void ticket ${code}`}
      disabled={offline}
      onPress={askToVoid}
    />
  );
};

export default VoidButton;
