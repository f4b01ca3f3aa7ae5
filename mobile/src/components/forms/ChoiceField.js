import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import PickerSheet from '../overlays/PickerSheet';
import Field from './Field';
import SelectBox from './SelectBox';

const ChoiceField = ({ form, name, label, hint, options, ...box }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const error = fieldState.error?.message;
  return (
    <Field label={label} hint={hint} error={error}>
      <SelectBox
        label={label}
        text={options.find((option) => option.value === field.value)?.label}
        invalid={!!error}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        {...box}
      />
      <PickerSheet
        visible={open}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
};

export default ChoiceField;
