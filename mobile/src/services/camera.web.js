import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useLatest } from '../utils/useLatest';

const BACK_CAMERA = { video: { facingMode: 'environment', width: 1280, height: 720 } };
const BETWEEN_FRAMES_MS = 60;
const FILL = { width: '100%', height: '100%', objectFit: 'cover' };

export const openCameraSettings = null;

const problemOf = (error) => {
  if (!window.isSecureContext) return 'insecure';
  return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
};

const scan = async (video, signal, onFrame) => {
  const stream = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    const [{ codesIn }] = await Promise.all([import('./decoder.web'), video.play()]);
    while (!signal.aborted) {
      // Not translated: the screen has its own words for a camera that fails.
      if (!stream.active) throw new Error('The camera has stopped');
      onFrame(await codesIn(video));
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_FRAMES_MS));
    }
  } finally {
    stream.getTracks().forEach((track) => track.stop());
  }
};

export const CodeCamera = ({ style, onFrame, onProblem }) => {
  const video = useRef(null);
  const handleFrame = useLatest(onFrame);
  const report = useLatest(onProblem);
  useEffect(() => {
    const shown = new AbortController();
    const whileShown = (handle) => (value) => shown.signal.aborted || handle(value);
    scan(video.current, shown.signal, whileShown(handleFrame)).catch(
      whileShown((error) => report(problemOf(error))),
    );
    return () => shown.abort();
  }, [handleFrame, report]);
  return (
    <View aria-hidden style={style}>
      <video ref={video} muted playsInline style={FILL} />
    </View>
  );
};
