import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  ChoiceField,
  confirm,
  DateTimeField,
  SubmitButton,
  TextField,
  TimeZoneField,
  toast,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { blankValues, copiedValues, endsSales, eventSchema, savedValues } from '../eventForm';
import { useSaveEvent } from '../useSaveEvent';
import CopiedTypes from './CopiedTypes';
import ImagesField from './ImagesField';

const ENDS_SALES = {
  title: 'Close sales?',
  message: 'The new end is in the past, so sales would close at once and could not be reopened.',
  action: 'Save and close sales',
  cancel: 'Keep editing',
  danger: true,
};

const firstValues = ({ saved, original, memberships }) => {
  if (saved) return savedValues(saved);
  return original ? copiedValues(original) : blankValues(memberships[0]);
};

/** Edits `saved`, duplicates `original`, or creates an event in one of `memberships`. */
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
      if (endsSales(values, saved) && !(await confirm(ENDS_SALES))) return;
      await save(values);
      release();
      toast(saved ? 'Event saved' : 'Draft created');
      if (saved) navigation.goBack();
      else navigation.popToTop();
    },
  });
  const release = useLeaveGuard(form.dirty);
  const startsAt = useWatch({ control: form.control, name: 'startsAt' });

  return (
    <>
      {memberships.length > 1 && (
        <ChoiceField
          form={form}
          name="organizationId"
          label="Organization"
          options={memberships.map(({ organizationId, organizationName }) => ({
            value: organizationId,
            label: organizationName,
          }))}
        />
      )}
      <TextField form={form} name="name" label="Name" kind="name" next="venue" />
      <TextField form={form} name="venue" label="Venue" kind="name" />
      <DateTimeField form={form} name="startsAt" label="Starts" />
      <DateTimeField form={form} name="endsAt" label="Ends" near={startsAt} />
      <TimeZoneField form={form} hint="The start and end are the times at the venue." />
      <TextField form={form} name="capacity" label="Total capacity" kind="count" />
      <ImagesField form={form} />
      <TextField form={form} name="description" label="Description" multiline />
      <TextField
        form={form}
        name="shopUrl"
        label="Shop address"
        kind="url"
        hint="Optional. The page that sellers' links lead to."
      />
      {original && <CopiedTypes original={original} />}
      <SubmitButton form={form} label="Save" />
    </>
  );
};

export default EventForm;
