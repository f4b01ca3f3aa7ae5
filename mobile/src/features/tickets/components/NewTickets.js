import { formatCount } from '@event-sales/core/money';
import { Button, CopyableCode, Notice } from '../../../components';
import { copyCodes, shareCodes } from '../sharing';

const NewTickets = ({ event, made: { codes, ...ticket }, onMore }) => {
  const several = codes.length > 1;
  const noun = `${ticket.channel === 'guest' ? 'invitation' : 'ticket'}${several ? 's' : ''}`;
  return (
    <>
      <Notice tone="good" icon="check-circle-outline">
        {`${formatCount(codes.length)} ${ticket.ticketTypeName} ${noun} for ${ticket.holderName}`}
      </Notice>
      <Button icon="share-variant" label="Share" onPress={() => shareCodes(event, ticket, codes)} />
      {codes.map((code) => (
        <CopyableCode key={code} name={`code ${code}`} code={code} />
      ))}
      {several && (
        <Button
          kind="secondary"
          icon="content-copy"
          label="Copy all"
          onPress={() => copyCodes(codes)}
        />
      )}
      <Button kind="quiet" label="Generate more" onPress={onMore} />
    </>
  );
};

export default NewTickets;
