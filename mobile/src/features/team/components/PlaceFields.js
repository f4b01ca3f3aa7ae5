import { SwitchField, TextField } from '../../../components';

/** The guest quota and door duty of a seller's place. `path` begins the names of their fields. */
const PlaceFields = ({ form, path = '', eventName }) => (
  <>
    <TextField
      form={form}
      name={`${path}guestQuota`}
      label="Guest quota"
      aria-label={eventName ? `Guest quota for ${eventName}` : 'Guest quota'}
      kind="count"
      hint="How many of those may be free guests. Leave empty for any."
    />
    <SwitchField
      form={form}
      name={`${path}door`}
      label="Door duty"
      spokenAs={eventName && `Door duty for ${eventName}`}
      hint="They can admit people, and see the name, type and state of any ticket"
    />
  </>
);

export default PlaceFields;
