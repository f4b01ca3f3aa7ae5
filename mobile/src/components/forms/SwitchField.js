import { t } from '@event-sales/core/language';
import { useController } from 'react-hook-form';

import Row from '../Row';
import Toggle from '../Toggle';

/** A switch can be wrong only by a clash with a colleague's edit. */
const SwitchField = ({ form, name, label, hint, spokenAs = label }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Row
      title={label}
      tone={fieldState.invalid ? 'error' : undefined}
      subtitle={fieldState.invalid ? t('Someone else has switched this') : hint}
      right={<Toggle label={spokenAs} value={field.value} onChange={field.onChange} />}
    />
  );
};

export default SwitchField;
