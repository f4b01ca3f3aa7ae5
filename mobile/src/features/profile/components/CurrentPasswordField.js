import { TextField } from '../../../components';

const CurrentPasswordField = (props) => (
  <TextField name="currentPassword" label="Current password" kind="password" {...props} />
);

export default CurrentPasswordField;
