import { t, worded } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  ChoiceField,
  confirm,
  DateTimeField,
  EventStateNote,
  SubmitButton,
  TextField,
  TimeZoneField,
  toast,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { openInTab } from '../../../services/navigation';
import { CopiedTeam } from '../../team';
import {
  blankValues,
  copiedValues,
  endsSales,
  eventSchema,
  postponesInVain,
  savedValues,
} from '../eventForm';
import { useSaveEvent } from '../useSaveEvent';
import CopiedTypes from './CopiedTypes';
import ImagesField from './ImagesField';
import StaysClosed, { CLOSED_MEANWHILE } from './StaysClosed';

const ENDS_SALES = worded({
  title: () => t('Close sales?'),
  message: () =>
    t('The new end is in the past, so sales would close at once and could not be reopened.'),
  action: () => t('Save and close sales'),
  cancel: () => t('Keep editing'),
  danger: true,
});

const questionFor = (values, saved) => {
  if (endsSales(values, saved)) return ENDS_SALES;
  return saved?.status === 'on_sale' && postponesInVain(values, saved) && CLOSED_MEANWHILE;
};

const firstValues = ({ saved, original, typed, memberships }) => {
  if (typed) return { ...typed, shopUrl: '' };
  if (saved) return savedValues(saved);
  return original ? copiedValues(original) : blankValues(memberships[0]);
};

/**
 * Edits `saved`, duplicates `original`, or creates an event in one of `memberships`. An edit can
 * become a duplicate: `onDuplicate` gets what was `typed`.
 */
const EventForm = (props) => {
  const navigation = useNavigation();
  // Changes are measured from the event as it was when the form opened.
  const [start] = useState(props);
  const { saved, original, memberships = [] } = start;
  const save = useSaveEvent(start);
  const form = useSubmitForm({
    schema: eventSchema(saved),
    defaultValues: firstValues(start),
    onSubmit: async (values) => {
      const question = questionFor(values, saved);
      if (question && !(await confirm(question))) return;
      const id = await save(form, values);
      release();
      toast(saved ? t('Event saved') : t('Draft created'));
      if (saved) navigation.goBack();
      else navigation.popTo('Events', { created: id });
      // A copy has its prices and its team already, so its next step is to go on sale.
      if (original) openInTab('Events', 'Dashboard', { eventId: id });
    },
  });
  const release = useLeaveGuard(form.dirty);
  const [startsAt, timezone, shopUrl] = useWatch({
    control: form.control,
    name: ['startsAt', 'timezone', 'shopUrl'],
  });

  return (
    <>
      <EventStateNote event={saved} />
      {memberships.length > 1 && (
        <ChoiceField
          form={form}
          name="organizationId"
          label={t('Organization')}
          options={memberships.map(({ organizationId, organizationName }) => ({
            value: organizationId,
            label: organizationName,
          }))}
        />
      )}
      <TextField form={form} name="name" label={t('Name')} kind="name" next="venue" />
      <TextField form={form} name="venue" label={t('Venue')} kind="name" />
      <DateTimeField form={form} name="startsAt" label={t('Starts')} />
      <DateTimeField form={form} name="endsAt" label={t('Ends')} near={startsAt} />
      <StaysClosed
        form={form}
        event={saved}
        onDuplicate={() => props.onDuplicate(form.getValues())}
      />
      <TimeZoneField
        form={form}
        hint={
          saved && timezone !== saved.timezone
            ? t('The start, the end and any scheduled price changes keep their local times.')
            : t('The start and end are the times at the venue.')
        }
      />
      <TextField form={form} name="capacity" label={t('Total capacity')} kind="count" />
      <ImagesField form={form} />
      <TextField form={form} name="description" label={t('Description')} multiline />
      <TextField
        form={form}
        name="shopUrl"
        label={t('Shop address')}
        kind="url"
        hint={t("Optional. The page that sellers' links lead to.")}
      />
      {!!original?.shopUrl && !shopUrl && (
        <Button
          compact
          kind="quiet"
          label={t("Use the original's shop address")}
          onPress={() => form.setValue('shopUrl', original.shopUrl, { shouldDirty: true })}
        />
      )}
      {original && <CopiedTypes original={original} />}
      {original && <CopiedTeam form={form} original={original} />}
      <SubmitButton form={form} label={t('Save')} />
    </>
  );
};

export default EventForm;
