import { t } from '@event-sales/core/language';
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
      onPress={() => attempt(copyText(command), t('Copied'))}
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
      <Notice>
        {t('Add an active ticket type under Prices, and a ready request appears here.')}
      </Notice>
    );
  }

  const reference = `trial-${ticketType.id.slice(0, 8)}`;
  const { sale, withdrawal } = trialRequests({ serverUrl, event, ticketType, reference });
  return (
    <>
      <SectionHead title={t('2. Report a sale')} />
      <Hint>
        {t('Your shop sends this for every sale, with its own order number as the reference.')}
      </Hint>
      {ticketTypes.length > 1 && (
        <SelectBox
          label={t('Ticket type')}
          text={ticketType.name}
          onPress={() => setChoosing(true)}
        />
      )}
      <Request command={sale} copyLabel={t('Copy the request')} />
      <SectionHead title={t('3. Take the trial out')} />
      <Hint>{t('The trial counts as a real sale until it is withdrawn.')}</Hint>
      <Request command={withdrawal} copyLabel={t('Copy the withdrawal')} kind="secondary" />
      <Hint>
        {t('Refunds, fees and sellers’ codes are described at {serverUrl}/openapi.json', {
          serverUrl,
        })}
      </Hint>
      <PickerSheet
        visible={choosing}
        title={t('Ticket type')}
        options={ticketTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={ticketType.id}
        onChange={setTypeId}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default TrialSteps;
