import { requireNativeModule, requireNativeView } from 'expo';
import { useEffect, useState } from 'react';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { useLatest } from '../utils/useLatest';

const Scanner = requireNativeView('CodeScanner');

const askForCamera = async () => {
  if (Platform.OS === 'ios') return requireNativeModule('CodeScanner').requestAccess();
  const answer = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
  return answer === PermissionsAndroid.RESULTS.GRANTED;
};

/** Null in a browser, which has no such page to open. */
export const openCameraSettings = () => Linking.openSettings();

/**
 * Shows the back camera, and calls `onFrame(codes)` with what each frame holds, if anything.
 * `onProblem` gets "denied", "unavailable" or, in a browser, "insecure".
 */
export const CodeCamera = ({ style, onFrame, onProblem }) => {
  const [allowed, setAllowed] = useState(false);
  const report = useLatest(onProblem);
  useEffect(() => {
    askForCamera().then((granted) => (granted ? setAllowed(true) : report('denied')));
  }, [report]);
  return (
    allowed && (
      <Scanner
        style={style}
        onCodes={({ nativeEvent }) => onFrame(nativeEvent.codes)}
        onUnavailable={() => onProblem('unavailable')}
      />
    )
  );
};
