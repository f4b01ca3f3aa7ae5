import { t, worded } from '@event-sales/core/language';
import { shares } from '@event-sales/core/shares';
import { split } from '@event-sales/core/split';
import { StyleSheet } from 'react-native';

import { Card, ChannelRows, Columns, SectionHead } from '../../../components';
import { space } from '../../../theme';
import Breakdown from './Breakdown';
import PeakHours from './PeakHours';

const DEVICES = [
  { device: 'ios', label: 'iOS', icon: 'apple' },
  { device: 'android', label: 'Android', icon: 'android' },
  worded({ device: 'desktop', label: () => t('Desktop'), icon: 'monitor' }),
  worded({ device: 'other', label: () => t('Other'), icon: 'devices' }),
];

/** When and how buyers arrived, on what and from where. */
const Buyers = ({ statistics, onOpenChannel }) => {
  const { channels, devices, provinces } = statistics;
  const shopOnly = t('Shop sales only: Online and Link.');
  const soldInShop = channels.online.sold + channels.link.sold;
  const deviceShares = shares(DEVICES.map(({ device }) => devices[device]));
  return (
    <Columns
      left={
        <>
          {statistics.peakHour !== null && <PeakHours statistics={statistics} />}
          <SectionHead icon="chart-donut" title={t('Tickets by channel')} />
          <Card style={styles.channels}>
            <ChannelRows {...split(channels, 'sold')} money={statistics} onOpen={onOpenChannel} />
          </Card>
        </>
      }
      right={
        <>
          <Breakdown
            icon="cellphone"
            title={t('Tickets by device')}
            total={soldInShop}
            note={shopOnly}
            rows={DEVICES.map((row, index) => ({
              ...row,
              sold: devices[row.device],
              share: deviceShares[index],
            }))}
          />
          <Breakdown
            icon="map-marker"
            title={t('Tickets in the top provinces')}
            total={soldInShop}
            note={
              provinces.length > 0 ? shopOnly : t('The shop has not sent any buyer’s province.')
            }
            rows={provinces.map((province) => ({ label: province.name, sold: province.sold }))}
          />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({ channels: { paddingVertical: space.xs } });

export default Buyers;
