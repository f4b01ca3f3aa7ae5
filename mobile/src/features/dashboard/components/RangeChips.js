import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Chips } from '../../../components';
import { RANGES } from '../ranges';

/** Chooses the range of a whole screen, which its address holds. */
const RangeChips = ({ range }) => {
  const navigation = useNavigation();
  return (
    <Chips
      label={t('Period')}
      options={RANGES}
      value={range}
      onChange={(chosen) => navigation.setParams({ range: chosen })}
      style={styles.chips}
    />
  );
};

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap' } });

export default RangeChips;
