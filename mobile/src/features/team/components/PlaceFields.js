import { t } from '@event-sales/core/language';

import { SwitchField, TextField } from '../../../components';

/** The guest quota and door duty of a seller's place. `path` begins the names of their fields. */
const PlaceFields = ({ form, path = '', eventName }) => (
  <>
    <TextField
      form={form}
      name={`${path}guestQuota`}
      label={t('Guest quota')}
      aria-label={eventName ? t('Guest quota for {name}', { name: eventName }) : t('Guest quota')}
      kind="count"
      hint={t('How many of those may be free guests. Leave empty for any.')}
    />
    <SwitchField
      form={form}
      name={`${path}door`}
      label={t('Door duty')}
      spokenAs={eventName && t('Door duty for {name}', { name: eventName })}
      hint={t('They can admit people, and see the name, type and state of any ticket')}
    />
  </>
);

export default PlaceFields;
