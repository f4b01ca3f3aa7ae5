import { StyleSheet, View } from 'react-native';

const Shimmer = ({ children }) => <View style={styles.pulse}>{children}</View>;

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { from: { opacity: 1 }, to: { opacity: 0.55 } },
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

export default Shimmer;
