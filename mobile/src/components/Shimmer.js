import { StyleSheet } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import { useReducedMotion } from '../services/motion';
import { colors } from '../theme';

// The library still reads this alias, which React Native has dropped.
StyleSheet.absoluteFillObject = StyleSheet.absoluteFill;

const Shimmer = ({ children }) => (
  <SkeletonPlaceholder
    backgroundColor={colors.raised}
    highlightColor={colors.track}
    speed={useReducedMotion() ? 0 : 1200}
  >
    {children}
  </SkeletonPlaceholder>
);

export default Shimmer;
