// A browser turns its own spinner off the main thread, and is spared Paper's download.
import { ActivityIndicator } from 'react-native';

import { colors } from '../theme';

export const PaperTheme = ({ children }) => children;

export const Spinner = (props) => <ActivityIndicator color={colors.accent} {...props} />;
