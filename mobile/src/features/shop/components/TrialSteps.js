import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  Button,
  Card,
  Notice,
  PickerSheet,
  SectionHead,
  SelectBox,
  Text,
  attempt,
} from '../../../components';
import { copyText } from '../../../services/clipboard';
import { selectServerUrl } from '../../../store/sessionSlice';
import { trialRequests } from '../requests';

const Request = ({ command, copyLabel, kind }) => (
  <Card>
    <Text selectable variant="caption">
      {command}
    </Text>
    <Button
      kind={kind}
      icon="content-copy"
      label={copyLabel}
      onPress={() => attempt(copyText(command), 'Copied')}
    />
  </Card>
);

const Hint = ({ children }) => (
  <Text selectable variant="detail" tone="muted">
    {children}
  </Text>
);

const TrialSteps = ({ connection: event }) => {
  const serverUrl = useSelector(selectServerUrl);
  const [typeId, setTypeId] = useState();
  const [choosing, setChoosing] = useState(false);
  const { ticketTypes } = event;
  const ticketType = ticketTypes.find(({ id }) => id === typeId) ?? ticketTypes[0];
  if (!ticketType) {
    return (
      <Notice>Add an active ticket type under Prices, and a ready request appears here.</Notice>
    );
  }

  const reference = `trial-${ticketType.id.slice(0, 8)}`;
  const { sale, withdrawal } = trialRequests({ serverUrl, event, ticketType, reference });
  return (
    <>
      <SectionHead title="2. Report a sale" />
      <Hint>Your shop sends this for every sale, with its own order number as the reference.</Hint>
      {ticketTypes.length > 1 && (
        <SelectBox label="Ticket type" text={ticketType.name} onPress={() => setChoosing(true)} />
      )}
      <Request command={sale} copyLabel="Copy the request" />
      <SectionHead title="3. Take the trial out" />
      <Hint>The trial counts as a real sale until it is withdrawn.</Hint>
      <Request command={withdrawal} copyLabel="Copy the withdrawal" kind="secondary" />
      <Hint>{`Refunds, fees and sellers’ codes are described at ${serverUrl}/openapi.json`}</Hint>
      <PickerSheet
        visible={choosing}
        title="Ticket type"
        options={ticketTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={ticketType.id}
        onChange={setTypeId}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default TrialSteps;
