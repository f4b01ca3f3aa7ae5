import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, Card, IconButton, Row, SectionHead, Text, TextField } from '../../../components';
import { BLANK_PLACE } from '../invitations';
import AssignableEvents from './AssignableEvents';
import PlaceFields from './PlaceFields';

/** The events of an invitation. `takesQuota(eventId)` says whether a quota would apply to anyone. */
const InvitedEvents = ({ form, organizationId, takesQuota }) => {
  const [choosing, setChoosing] = useState(false);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'assignments' });
  return (
    <>
      <SectionHead title={t('Events')} />
      {fields.map(({ id, eventId, name }, index) => (
        <Card key={id}>
          <Row
            title={name}
            right={
              <IconButton
                icon="close"
                tone="muted"
                label={t('Remove {name}', { name })}
                onPress={() => remove(index)}
              />
            }
          />
          {takesQuota(eventId) && (
            <TextField
              form={form}
              name={`assignments.${index}.quota`}
              label={t('Quota')}
              aria-label={t('Quota for {name}', { name })}
              kind="count"
              hint={t('Tickets they may generate. Leave empty for no limit.')}
            />
          )}
          {takesQuota(eventId) && (
            <PlaceFields form={form} path={`assignments.${index}.`} eventName={name} />
          )}
        </Card>
      ))}
      {fields.length === 0 && (
        <Text variant="detail" tone="muted">
          {t('They see only the events that you add, now or later.')}
        </Text>
      )}
      <Button
        kind="secondary"
        icon="plus"
        label={t('Add an event')}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
      />
      <AssignableEvents
        visible={choosing}
        organizationId={organizationId}
        taken={fields.map(({ eventId }) => eventId)}
        onChoose={({ id, name }) =>
          append({ eventId: id, name, ...BLANK_PLACE }, { shouldFocus: false })
        }
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default InvitedEvents;
