import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme';
import SectionHead from './SectionHead';

/** Rows with a rule between them, under an optional small heading. */
const RowGroup = ({ title, children }) => (
  <View>
    {title && (
      <View style={styles.head}>
        <SectionHead title={title} />
      </View>
    )}
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={styles.rule} />}
        {row}
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  head: { marginBottom: space.xs },
  rule: { height: 1, backgroundColor: colors.border },
});

export default RowGroup;
