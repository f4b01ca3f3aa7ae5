import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import IconButton from '../IconButton';
import Field from './Field';
import Input from './Input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/** The keypad and autofill hints for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'off' },
  username: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  url: { ...VERBATIM, inputMode: 'url' },
  count: { ...VERBATIM, inputMode: 'numeric' },
  price: { ...VERBATIM, inputMode: 'decimal' },
};

const revealLabel = (revealed, field) =>
  revealed ? t('Hide {field}', { field }) : t('Show {field}', { field });

const TextField = ({ form, name, label, hint, kind = 'text', next, last, style, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  const error = fieldState.error?.message;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={!!error}
        value={String(value ?? '')}
        onChangeText={onChange}
        // Passing through an empty field is not a mistake yet.
        onBlur={fieldState.isDirty ? onBlur : undefined}
        secureTextEntry={isSecret && !revealed}
        right={
          isSecret && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              tone="muted"
              label={revealLabel(revealed, label.toLowerCase())}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...KINDS[kind]}
        {...(next && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(next),
        })}
        {...(last && { enterKeyHint: 'go', onSubmitEditing: form.submit })}
        {...props}
      />
    </Field>
  );
};

export default TextField;
