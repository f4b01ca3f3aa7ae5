import { t, worded } from '@event-sales/core/language';
import { useSyncExternalStore } from 'react';

import { Button, Row } from '../../../components';
import { notifications } from '../../../services/notifications';

const STATES = worded({
  granted: () => t('Alerts also reach you while this tab is in the background'),
  default: () => t('Get alerts while this tab is in the background'),
  denied: () => t("Blocked in this browser's settings, so alerts show inside the page"),
});

/** For a browser, which shows alerts in the page until it is allowed to do more. */
const SystemAlertsRow = () => {
  const { permission, request, watch } = notifications.outsidePage;
  const state = useSyncExternalStore(watch, permission);
  return (
    <Row
      icon="web"
      tone={state === 'denied' ? 'warning' : 'accent'}
      title={t('Browser notifications')}
      subtitle={STATES[state]}
      right={
        state === 'default' && (
          <Button compact kind="secondary" label={t('Allow')} onPress={request} />
        )
      }
    />
  );
};

export default SystemAlertsRow;
