import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors, radius, space } from '../theme';

/** Dark on light with a margin, since not every scanner reads it the other way round. */
const QrCode = ({ value, label, size = 184 }) => (
  <View accessible role="img" aria-label={label} style={styles.paper}>
    <QRCode value={value} size={size} color={colors.page} backgroundColor={colors.text} />
  </View>
);

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
});

export default QrCode;
