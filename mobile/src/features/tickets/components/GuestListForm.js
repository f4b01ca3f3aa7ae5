import { parseGuests } from '@event-sales/core/guests';
import { t } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { plainName } from '@event-sales/core/people';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object, string } from 'yup';

import {
  Button,
  ChoiceField,
  Notice,
  SubmitButton,
  SwitchField,
  TextField,
  toast,
  useLeaveGuard,
  useSubmitForm,
} from '../../../components';
import { readableBy } from '../../../utils/rules';
import { describeAllowance, obstacleOf, typesOnOffer } from '../allowance';
import { headcountOf, useAddGuests, usePreviewGuestsMutation } from '../ticketsApi';
import GuestPreview from './GuestPreview';

const PROBLEMS_SHOWN = 5;

const checkList = (list) => {
  const { guests, problems } = parseGuests(list);
  const lines = guests.length + problems.length;
  if (lines === 0) return { error: t('Enter one name on each line') };
  if (lines > limits.guestsAtOnce) {
    return {
      error: t('This list has {lines, number} lines. Add at most {most, number} at a time', {
        lines,
        most: limits.guestsAtOnce,
      }),
    };
  }
  const quoted = ({ text, message }) => `“${text.slice(0, limits.nameLength)}”: ${message}`;
  return { error: problems.slice(0, PROBLEMS_SHOWN).map(quoted).join('\n') };
};

const schema = object({
  ticketTypeId: string().required(() => t('Choose a ticket type')),
  list: readableBy(checkList),
});

const marked = (guests, listed) => {
  const names = guests.map(({ name }) => plainName(name));
  return guests.map((guest, place) => ({
    guest,
    isListed: listed[place],
    isRepeated: names.indexOf(names[place]) < place,
  }));
};

const isNew = ({ isListed, isRepeated }) => !isListed && !isRepeated;

/** The first Submit reads the list into a preview, and the second adds what that shows. */
const GuestListForm = ({ event, types, onAdded }) => {
  const [previewGuests] = usePreviewGuestsMutation();
  const addGuests = useAddGuests();
  const [preview, setPreview] = useState(null);
  const onOffer = typesOnOffer(event, types);
  const chosenOf = ({ addsMarked }) =>
    preview.filter((line) => addsMarked || isNew(line)).map(({ guest }) => guest);

  const form = useSubmitForm({
    schema,
    defaultValues: { ticketTypeId: onOffer[0].id, list: '', addsMarked: false },
    onSubmit: async (values) => {
      if (!preview) {
        const { guests } = parseGuests(values.list);
        const { listed } = await previewGuests({ eventId: event.id, guests }).unwrap();
        return setPreview(marked(guests, listed));
      }
      const { invitations } = await addGuests({
        eventId: event.id,
        ticketTypeId: values.ticketTypeId,
        guests: chosenOf(values),
      });
      toast(t('Guests added: {count, number}', { count: invitations }));
      release();
      onAdded();
    },
  });
  const release = useLeaveGuard(form.dirty);

  const [typeId, addsMarked] = useWatch({
    control: form.control,
    name: ['ticketTypeId', 'addsMarked'],
  });
  const wanted = { typeId, invitation: true };
  // A try whose reply was lost may itself have taken the last seats, and can still be repeated.
  const obstacle = form.message ? null : obstacleOf(event, wanted);
  const people = preview && headcountOf(chosenOf({ addsMarked }));
  const addLabel = t('Add {count, plural, one {# guest} other {# guests}}', { count: people ?? 0 });

  const edit = () => {
    form.clearMessage();
    setPreview(null);
  };

  return (
    <>
      <ChoiceField
        form={form}
        name="ticketTypeId"
        label={t('Ticket type')}
        hint={describeAllowance(event, wanted) || undefined}
        options={onOffer.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {!preview && (
        <TextField
          multiline
          numberOfLines={8}
          form={form}
          name="list"
          label={t('Names')}
          kind="name"
          hint={t('One name on each line, as it comes from a chat. “Carla +2” is three people.')}
        />
      )}
      {preview && !preview.every(isNew) && (
        <SwitchField
          form={form}
          name="addsMarked"
          label={t('Add the marked names too')}
          hint={t('For different people who have the same name')}
        />
      )}
      {obstacle && <Notice tone="warning">{obstacle}</Notice>}
      <SubmitButton
        key={preview ? 'add' : 'preview'}
        form={form}
        label={preview ? addLabel : t('Preview')}
        disabled={!!obstacle || people === 0}
      />
      {preview && (
        <Button kind="quiet" label={t('Edit the list')} disabled={form.busy} onPress={edit} />
      )}
      {preview && <GuestPreview lines={preview} />}
    </>
  );
};

export default GuestListForm;
