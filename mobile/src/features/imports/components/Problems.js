import { t } from '@event-sales/core/language';
import { useState } from 'react';

import { Button, Card, Row, Text, Toggle } from '../../../components';

const SHOWN_AT_FIRST = 5;

const Problems = ({ record: { problems, ready }, disabled, answer }) => {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const leaveOut = t('Leave these rows out');
  return (
    <Card stripe="error">
      <Text variant="strong">{t('Some rows cannot be read')}</Text>
      {problems.slice(0, shown).map(({ row, message }) => (
        <Text key={row} variant="detail" tone="muted">
          {t('Row {row, number}: {message}', { row, message })}
        </Text>
      ))}
      {problems.length > shown && (
        <Button
          kind="quiet"
          compact
          label={t('Show more')}
          onPress={() => setShown(problems.length)}
        />
      )}
      <Row
        title={leaveOut}
        subtitle={t('Or correct the file, and choose it again')}
        right={
          <Toggle
            label={leaveOut}
            value={ready}
            disabled={disabled}
            onChange={(isOn) => answer('problems', isOn ? 'skip' : 'block')}
          />
        }
      />
    </Card>
  );
};

export default Problems;
