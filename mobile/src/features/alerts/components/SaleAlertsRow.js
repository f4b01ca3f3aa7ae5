import { useProfile } from '../../../api/profileApi';
import { useAlertSetting } from '../useAlertSetting';
import SettingRow from './SettingRow';

const SaleAlertsRow = () => {
  const following = !!useProfile()?.followedEventId;
  const { on, denied, disabled, change } = useAlertSetting();
  const when = on && !following ? 'Follow an event to get them' : 'While the app is open';
  return (
    <SettingRow
      icon="message-badge"
      tone={denied ? 'warning' : 'accent'}
      title="Sale alerts"
      subtitle={denied ? 'Enable in Settings' : when}
      value={on}
      disabled={disabled}
      onChange={change}
    />
  );
};

export default SaleAlertsRow;
