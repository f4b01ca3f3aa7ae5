import { View } from 'react-native';

const Gradient = ({ from, to, size }) => (
  <View style={{ height: size, backgroundImage: `linear-gradient(135deg, ${from}, ${to})` }} />
);

export default Gradient;
