import { Row, Toggle } from '../../../components';

/** A row whose switch is named by its title. */
const SettingRow = ({ value, disabled, onChange, ...row }) => (
  <Row
    {...row}
    right={<Toggle label={row.title} value={value} disabled={disabled} onChange={onChange} />}
  />
);

export default SettingRow;
