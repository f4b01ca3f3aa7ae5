// The resolver made for yup carries a second copy of it.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { useOffline } from '../../sync';
import { useWhileSaving } from './saving';

const REFUSED = 'refused';

/**
 * react-hook-form with a yup schema and the sending around it. `onSubmit` gets the cast values
 * and throws `{ message, fields? }` to refuse, as an unwrapped mutation does. A refusal may also
 * offer a `remedy`: `{ label, onPress }`.
 */
export const useSubmitForm = ({ schema, onSubmit, ...options }) => {
  const form = useForm({ resolver: standardSchemaResolver(schema), mode: 'onTouched', ...options });
  const [refusal, setRefusal] = useState(null);
  const offline = useOffline();
  const whileSaving = useWhileSaving();
  const sending = useRef(false);
  const edited = useRef(new Set());
  const { watch, getFieldState, trigger, reset: resetFields } = form;
  const { isDirty, isSubmitting } = form.formState;

  useEffect(() => {
    const { unsubscribe } = watch((values, { name, type }) => {
      if (type !== 'change') return;
      edited.current.add(name);
      setRefusal(null);
      // One field can put another right. What the server refused stands until it is itself changed.
      const doubtful = Object.keys(values).filter((field) => {
        const { error } = getFieldState(field);
        return error && (field === name || error.type !== REFUSED);
      });
      if (doubtful.length > 0) trigger(doubtful);
    });
    return unsubscribe;
  }, [watch, getFieldState, trigger]);

  const reset = useCallback(
    (...how) => {
      edited.current.clear();
      setRefusal(null);
      resetFields(...how);
    },
    [resetFields],
  );

  const showRefusal = (error) => {
    const refused = Object.entries(error.fields ?? {});
    const shown = refused.filter(([name]) => form.getValues(name) !== undefined);
    shown.forEach(([name, message], index) =>
      form.setError(name, { type: REFUSED, message }, { shouldFocus: index === 0 }),
    );
    if (error.remedy || shown.length === 0 || shown.length < refused.length) setRefusal(error);
    AccessibilityInfo.announceForAccessibility(error.message);
  };

  const clearMessage = () => setRefusal(null);

  const submit = async () => {
    if (sending.current || offline) return;
    sending.current = true;
    clearMessage();
    await whileSaving(form.handleSubmit(onSubmit)).catch(showRefusal);
    sending.current = false;
  };

  const remedy = refusal?.remedy && {
    ...refusal.remedy,
    onPress: () => {
      refusal.remedy.onPress();
      clearMessage();
    },
  };

  return {
    ...form,
    reset,
    submit,
    message: refusal?.message ?? null,
    clearMessage,
    remedy,
    offline,
    busy: isSubmitting,
    dirty: isDirty,
    /** Whether the person has typed in the field, even if only what it held before. */
    wasEdited: (name) => edited.current.has(name),
  };
};
