import { t } from '@event-sales/core/language';
import { deviceZone, formatAgo, formatDate } from '@event-sales/core/time';

import {
  OfflineNote,
  OnlineButton,
  Pill,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Text,
} from '../../../components';
import { device } from '../../../services/device';
import {
  useDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from '../accountApi';

// A device is named in the language that it signed in with, but its browser reads the same in all.
const BROWSER = /^(Edge|Firefox|Chrome|Safari) /;

const DeviceRow = ({ id, deviceName, createdAt, lastUsedAt, current }) => {
  const [signOutDevice] = useSignOutDeviceMutation();
  const name = deviceName ?? t('Unnamed device');
  const zone = deviceZone();
  return (
    <Row
      icon={BROWSER.test(name) ? 'web' : 'cellphone'}
      title={name}
      subtitle={[
        t('Last used {time}', { time: formatAgo(lastUsedAt, zone) }),
        t('Signed in {date}', { date: formatDate(createdAt, zone) }),
      ].join('\n')}
      right={
        current ? (
          <Pill
            tone="good"
            label={t('{device, select, browser {This browser} other {This phone}}', {
              device: device.noun,
            })}
          />
        ) : (
          <OnlineButton
            compact
            label={t('Sign out')}
            aria-label={t('Sign out {name}', { name })}
            question={{
              title: t('Sign out {name}?', { name }),
              message: t('It loses access at once.'),
              action: t('Sign out'),
            }}
            run={() => signOutDevice(id).unwrap()}
            done={t('Device signed out')}
          />
        )
      }
    />
  );
};

const DevicesScreen = () => {
  const devices = useDevicesQuery();
  const [signOutOthers] = useSignOutOtherDevicesMutation();
  return (
    <Screen title={t('Devices')} onRefresh={devices.refetch}>
      <QueryView query={devices} skeleton={[64, 64]}>
        {({ items }) => (
          <>
            <RowGroup>
              {items.map((item) => (
                <DeviceRow key={item.id} {...item} />
              ))}
            </RowGroup>
            <Text variant="detail" tone="muted">
              {items.length > 1
                ? t('If you do not recognize a device, sign it out and change your password.')
                : t('You are not signed in anywhere else.')}
            </Text>
            {items.length > 1 && (
              <>
                <OfflineNote />
                <OnlineButton
                  label={t('Sign out all other devices')}
                  question={{
                    title: t('Sign out all other devices?'),
                    message: t('They lose access at once. You stay signed in here.'),
                    action: t('Sign them out'),
                  }}
                  run={() => signOutOthers().unwrap()}
                  done={t('Other devices signed out')}
                />
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default DevicesScreen;
