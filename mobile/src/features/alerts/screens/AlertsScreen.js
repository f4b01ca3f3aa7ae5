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

const TEST_ALERT = { id: 'test', title: 'Event Sales', body: 'Test alert: sales will show here.' };

const AlertsScreen = () => {
  const { settings, disabled, change } = useSettings();
  const on = useAlertsOn();
  const event = useLiveDashboard(settings.followedEventId).currentData;
  const [membership] = settings.memberships ?? [];
  const example =
    event ?? (membership && { ...membership, ownSales: membership.role === 'seller' });
  return (
    <Screen title="Alerts">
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
      <RowGroup title="Peace and privacy">
        <QuietHours
          hours={settings.quietHours}
          disabled={disabled}
          onChange={(quietHours) => change({ quietHours })}
        />
        <SettingRow
          icon="eye-off"
          title="Hide amounts"
          subtitle="Keeps money out of alerts and the widget"
          value={settings.hideAmounts}
          disabled={disabled}
          onChange={(hideAmounts) => change({ hideAmounts })}
        />
      </RowGroup>
      {on && (
        <Button
          kind="secondary"
          icon="send"
          label="Send a test alert"
          onPress={() => attempt(notifications.show(TEST_ALERT))}
        />
      )}
    </Screen>
  );
};

export default AlertsScreen;
