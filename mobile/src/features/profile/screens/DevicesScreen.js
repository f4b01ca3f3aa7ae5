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

const DeviceRow = ({ id, deviceName, createdAt, lastUsedAt, current }) => {
  const [signOutDevice] = useSignOutDeviceMutation();
  const name = deviceName ?? 'Unnamed device';
  const zone = deviceZone();
  return (
    <Row
      icon={name.includes(' on ') ? 'web' : 'cellphone'}
      title={name}
      subtitle={`Last used ${formatAgo(lastUsedAt, zone)}\nSigned in ${formatDate(createdAt, zone)}`}
      right={
        current ? (
          <Pill tone="good" label={`This ${device.noun}`} />
        ) : (
          <OnlineButton
            compact
            label="Sign out"
            aria-label={`Sign out ${name}`}
            question={{
              title: `Sign out ${name}?`,
              message: 'It loses access at once.',
              action: 'Sign out',
            }}
            run={() => signOutDevice(id).unwrap()}
            done="Device signed out"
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
    <Screen title="Devices" onRefresh={devices.refetch}>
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
                ? 'If you do not recognize a device, sign it out and change your password.'
                : 'You are not signed in anywhere else.'}
            </Text>
            {items.length > 1 && (
              <>
                <OfflineNote />
                <OnlineButton
                  label="Sign out all other devices"
                  question={{
                    title: 'Sign out all other devices?',
                    message: 'They lose access at once. You stay signed in here.',
                    action: 'Sign them out',
                  }}
                  run={() => signOutOthers().unwrap()}
                  done="Other devices signed out"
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
