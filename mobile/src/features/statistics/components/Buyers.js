import { shares } from '@event-sales/core/shares';
import { split } from '@event-sales/core/split';

import { channelLooks } from '../../../theme';
import Breakdown from './Breakdown';

const DEVICES = [
  { device: 'ios', label: 'iOS', icon: 'apple' },
  { device: 'android', label: 'Android', icon: 'android' },
  { device: 'desktop', label: 'Desktop', icon: 'monitor' },
  { device: 'other', label: 'Other', icon: 'devices' },
];
const SHOP_ONLY = 'Shop sales only: Online and Link.';

/** How buyers arrived, on what and from where. */
const Buyers = ({ statistics: { channels, devices, provinces, sold } }) => {
  const soldInShop = channels.online.sold + channels.link.sold;
  const deviceShares = shares(DEVICES.map(({ device }) => devices[device]));
  return (
    <>
      <Breakdown
        icon="chart-donut"
        title="Tickets by channel"
        total={sold}
        rows={split(channels, 'sold').rows.map((row) => ({
          ...row,
          ...channelLooks[row.channel],
          tone: row.channel,
        }))}
      />
      <Breakdown
        icon="cellphone"
        title="Tickets by device"
        total={soldInShop}
        note={SHOP_ONLY}
        rows={DEVICES.map((row, index) => ({
          ...row,
          sold: devices[row.device],
          share: deviceShares[index],
        }))}
      />
      <Breakdown
        icon="map-marker"
        title="Tickets in the top provinces"
        total={soldInShop}
        note={provinces.length > 0 ? SHOP_ONLY : 'The shop has not sent any buyer’s province.'}
        rows={provinces.map((province) => ({ label: province.name, sold: province.sold }))}
      />
    </>
  );
};

export default Buyers;
