import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { object } from 'yup';

import {
  Button,
  CopyableCode,
  Notice,
  Sheet,
  SubmitButton,
  TextField,
  useSubmitForm,
} from '../../../components';
import { requiredText } from '../../../utils/rules';
import { useCreateShopKey } from '../accountApi';

const schema = object({ name: requiredText(() => t('Give the key a name')) });

const SHOWN_ONCE = worded({
  title: () => t('Have you copied the key?'),
  message: () => t('It is shown only once.'),
  action: () => t('Yes, close'),
  cancel: () => t('Go back to the key'),
});

const NewShopKeySheet = ({ organizationId, visible, onClose }) => {
  const create = useCreateShopKey();
  const [created, setCreated] = useState(null);
  const form = useSubmitForm({
    schema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => create({ id: organizationId, name }).then(setCreated),
  });
  const forget = () => {
    setCreated(null);
    form.reset();
  };
  return (
    <Sheet
      visible={visible}
      title={t('New shop key')}
      dirty={form.dirty}
      closeQuestion={created && SHOWN_ONCE}
      onClose={onClose}
      onClosed={forget}
    >
      {created ? (
        <>
          <Notice tone="warning">
            {t(
              'Copy the key now: it is shown only once. Whoever has it can record sales and refunds.',
            )}
          </Notice>
          <CopyableCode name={t('key')} code={created.key} variant="label" />
          <Button label={t('Done')} onPress={onClose} />
        </>
      ) : (
        <>
          <TextField
            form={form}
            name="name"
            label={t('Key name')}
            hint={t('The shop that will use it')}
            last
          />
          <SubmitButton form={form} label={t('Create the key')} />
        </>
      )}
    </Sheet>
  );
};

export default NewShopKeySheet;
