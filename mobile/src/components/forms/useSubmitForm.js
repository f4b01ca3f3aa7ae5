import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { useOffline } from '../../sync';

/**
 * react-hook-form with a yup schema and the sending around it. `onSubmit` gets the cast values
 * and throws `{ message, fields? }` to refuse, as an unwrapped mutation does.
 */
export const useSubmitForm = ({ schema, onSubmit, ...options }) => {
  const form = useForm({ resolver: yupResolver(schema), mode: 'onTouched', ...options });
  const [message, setMessage] = useState(null);
  const offline = useOffline();
  const sending = useRef(false);
  const { isDirty, isSubmitting } = form.formState;

  const showRefusal = (error) => {
    const refused = Object.entries(error.fields ?? {});
    const shown = refused.filter(([name]) => form.getValues(name) !== undefined);
    shown.forEach(([name, text], index) =>
      form.setError(name, { message: text }, { shouldFocus: index === 0 }),
    );
    if (shown.length === 0 || shown.length < refused.length) setMessage(error.message);
    AccessibilityInfo.announceForAccessibility(error.message);
  };

  const submit = async () => {
    if (sending.current || offline) return;
    sending.current = true;
    setMessage(null);
    await form.handleSubmit(onSubmit)().catch(showRefusal);
    sending.current = false;
  };

  const clearMessage = () => setMessage(null);

  return { ...form, submit, message, clearMessage, offline, busy: isSubmitting, dirty: isDirty };
};
