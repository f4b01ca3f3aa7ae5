import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { object } from 'yup';

import { Button, Sheet, SubmitButton, Text, TextField, useSubmitForm } from '../../../components';
import { passwordRule } from '../../../utils/rules';

const schema = object({ password: passwordRule() });

/** A button that asks for the password each time, awaits `run(password)`, and forgets it. */
const PasswordAction = ({ label, icon, message, action, danger, run }) => {
  const [asking, setAsking] = useState(false);
  const close = () => {
    setAsking(false);
    form.reset();
    form.clearMessage();
  };
  const form = useSubmitForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => run(password).then(close),
  });
  return (
    <>
      <Button
        kind={danger ? 'danger' : 'secondary'}
        icon={icon}
        label={label}
        onPress={() => setAsking(true)}
      />
      <Sheet visible={asking} title={label} onClose={close}>
        <Text tone="muted">{message}</Text>
        <TextField form={form} name="password" label={t('Your password')} kind="password" last />
        <SubmitButton form={form} kind={danger ? 'danger' : 'primary'} label={action} />
      </Sheet>
    </>
  );
};

export default PasswordAction;
