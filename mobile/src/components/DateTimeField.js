import { useController } from 'react-hook-form';

import Field from './forms/Field';
import WallClockInput from './forms/WallClockInput';

/**
 * Its value is a wall clock with no zone, "2026-10-24T23:30", or "2026-10-24" if `dateOnly`. An
 * empty picker opens at `near`.
 */
const DateTimeField = ({ form, name, label, hint, near, dateOnly, style }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  const error = fieldState.error?.message;
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <WallClockInput
        ref={ref}
        label={label}
        value={value}
        near={near}
        dateOnly={dateOnly}
        invalid={!!error}
        onChange={onChange}
      />
    </Field>
  );
};

export default DateTimeField;
