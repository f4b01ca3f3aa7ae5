import { t } from '@event-sales/core/language';

import { TextField } from '../../../components';

const CurrentPasswordField = (props) => (
  <TextField name="currentPassword" label={t('Current password')} kind="password" {...props} />
);

export default CurrentPasswordField;
