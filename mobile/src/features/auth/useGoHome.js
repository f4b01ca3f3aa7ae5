import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectSignedIn } from '../../store/sessionSlice';

/** Leaves a screen that a link may have opened with nothing behind it. */
export const useGoHome = () => {
  const navigation = useNavigation();
  const signedIn = useSelector(selectSignedIn);
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: signedIn ? 'Tabs' : 'SignIn' }] });
};
