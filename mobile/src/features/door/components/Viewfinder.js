import { t, worded } from '@event-sales/core/language';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '../../../components';
import { CodeCamera, openCameraSettings } from '../../../services/camera';
import { centered, colors, radius, space } from '../../../theme';
import { createHeldCodes } from '../heldCodes';

const PROBLEMS = worded({
  denied: () =>
    openCameraSettings
      ? t(
          'The camera is not allowed. Allow it for Event Sales in Settings. You can still search or type a code.',
        )
      : t(
          "The camera is not allowed. Allow it in this site's settings, beside the browser's address. You can still search or type a code.",
        ),
  insecure: () =>
    t('A browser opens its camera only over HTTPS. You can still search or type a code.'),
  unavailable: () => t('The camera could not be started. You can still search or type a code.'),
});

/** Calls `onCode` once for each code held up, as soon as `isReady()`. Folded, it keeps running. */
const Viewfinder = ({ folded, isReady, onCode }) => {
  const isFocused = useIsFocused();
  const [problem, setProblem] = useState(null);
  const [held] = useState(createHeldCodes);

  const readFrame = (codes) => {
    const code = held.freshIn(codes, Date.now());
    if (!code || folded || !isReady()) return;
    held.hold(code);
    onCode(code);
  };

  if (problem) {
    return (
      !folded && (
        <View style={styles.problem}>
          <Notice tone="warning" icon="camera-off">
            {PROBLEMS[problem]}
          </Notice>
          {problem === 'denied' && openCameraSettings && (
            <Button kind="secondary" label={t('Open Settings')} onPress={openCameraSettings} />
          )}
          {problem !== 'insecure' && (
            <Button
              kind="quiet"
              label={t('Try the camera again')}
              onPress={() => setProblem(null)}
            />
          )}
        </View>
      )
    );
  }
  return (
    <View style={[styles.window, !folded && styles.open]}>
      {isFocused && (
        <CodeCamera style={StyleSheet.absoluteFill} onFrame={readFrame} onProblem={setProblem} />
      )}
      {!folded && (
        <View
          accessible
          role="img"
          aria-label={t("Camera. Hold a ticket's code up to it")}
          style={styles.frame}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  window: { ...centered, overflow: 'hidden', marginHorizontal: space.lg, minHeight: 1 },
  open: {
    flex: 1,
    marginVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  frame: {
    height: '55%',
    maxHeight: 240,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.lg,
  },
  problem: { flex: 1, gap: space.sm, padding: space.lg },
});

export default Viewfinder;
