import { t } from '@event-sales/core/language';

import { Button, Card, Row, RowGroup, Text } from '../../../components';

const MOST_LISTED = 5;

const Question = ({
  question: { id, label, message, options },
  samples,
  disabled,
  answer,
  pick,
}) => {
  const shown = id.startsWith('column.')
    ? options.map((option) => ({ ...option, detail: samples[option.value]?.join(' · ') }))
    : options;
  const onChange = (value) => answer(id, value);
  return (
    <Card stripe="warning" role="group" aria-label={label}>
      <Text variant="strong">{message}</Text>
      {shown.length > MOST_LISTED ? (
        <Button
          kind="secondary"
          label={t('Choose')}
          disabled={disabled}
          onPress={() => pick({ title: label, options: shown, onChange })}
        />
      ) : (
        <RowGroup>
          {shown.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              subtitle={option.detail}
              disabled={disabled}
              onPress={() => onChange(option.value)}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
};

export default Question;
