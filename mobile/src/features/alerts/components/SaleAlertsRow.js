import { t } from '@event-sales/core/language';

import { useProfile } from '../../../api/profileApi';
import { useAlertSetting } from '../useAlertSetting';
import SettingRow from './SettingRow';

const SaleAlertsRow = () => {
  const following = !!useProfile()?.followedEventId;
  const { on, denied, disabled, change } = useAlertSetting();
  const when = on && !following ? t('Follow an event to get them') : t('While the app is open');
  return (
    <SettingRow
      icon="message-badge"
      tone={denied ? 'warning' : 'accent'}
      title={t('Sale alerts')}
      subtitle={denied ? t('Enable in Settings') : when}
      value={on}
      disabled={disabled}
      onChange={change}
    />
  );
};

export default SaleAlertsRow;
