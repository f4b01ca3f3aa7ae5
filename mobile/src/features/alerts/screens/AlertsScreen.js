import { t, worded } from '@event-sales/core/language';

import { attempt, Button, OfflineNote, RowGroup, Screen } from '../../../components';
import { notifications } from '../../../services/notifications';
import { useLiveDashboard } from '../../../sync';
import AlertPreview from '../components/AlertPreview';
import AlertStyles from '../components/AlertStyles';
import QuietHours from '../components/QuietHours';
import SaleAlertsRow from '../components/SaleAlertsRow';
import SettingRow from '../components/SettingRow';
import SystemAlertsRow from '../components/SystemAlertsRow';
import { useAlertsOn } from '../useAlertSetting';
import { useSettings } from '../useSettings';

const TEST_ALERT = worded({
  id: 'test',
  title: 'Event Sales',
  body: () => t('Test alert: sales will show here.'),
});

const AlertsScreen = () => {
  const { settings, disabled, change } = useSettings();
  const on = useAlertsOn();
  const event = useLiveDashboard(settings.followedEventId).currentData;
  const [membership] = settings.memberships ?? [];
  const example =
    event ?? (membership && { ...membership, ownSales: membership.role === 'seller' });
  return (
    <Screen title={t('Alerts')}>
      {example && <AlertPreview event={example} settings={settings} />}
      <OfflineNote />
      <RowGroup>
        <SaleAlertsRow />
        {on && notifications.outsidePage && <SystemAlertsRow />}
      </RowGroup>
      <AlertStyles
        settings={settings}
        ownSales={example?.ownSales}
        disabled={disabled}
        change={change}
      />
      <RowGroup title={t('Peace and privacy')}>
        <QuietHours
          hours={settings.quietHours}
          disabled={disabled}
          onChange={(quietHours) => change({ quietHours })}
        />
        <SettingRow
          icon="eye-off"
          title={t('Hide amounts')}
          subtitle={t('Keeps money out of alerts and the widget')}
          value={settings.hideAmounts}
          disabled={disabled}
          onChange={(hideAmounts) => change({ hideAmounts })}
        />
      </RowGroup>
      {on && (
        <Button
          kind="secondary"
          icon="send"
          label={t('Send a test alert')}
          onPress={() => attempt(notifications.show(TEST_ALERT))}
        />
      )}
    </Screen>
  );
};

export default AlertsScreen;
