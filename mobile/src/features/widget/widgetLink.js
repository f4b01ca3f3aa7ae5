import { widget } from '../../services/widget';
import { newerSnapshot } from './snapshot';

export const THROTTLE_MS = 5000;

// Writes take turns, so that nothing lands after a clearing that was asked for later.
let lastWrite = Promise.resolve();
const inTurn = (write) => {
  // The widget keeps its last value and time, and the next change writes everything again.
  lastWrite = lastWrite.then(write).catch((error) => console.warn(`Widget: ${error.message}`));
  return lastWrite;
};

export const clearWidget = () => inTurn(widget.clear);

/**
 * Feeds the widget for one session and one event. `show` writes at once, and in a rush at most
 * every THROTTLE_MS; `flush` does not wait. After `stop` nothing more is written.
 */
export const linkWidget = ({ server, requestToken }) => {
  let snapshot;
  let pause;
  let changedInPause = false;
  let stopped = false;
  let tokenIsOwn = false;
  let renewal;

  const publish = async () => widget.publish(newerSnapshot(snapshot, await widget.readSnapshot()));
  const unlessStopped = (write) => inTurn(() => stopped || write());

  // A token found at the start may belong to a session that has since been replaced.
  const renewToken = async () => {
    if (tokenIsOwn && (await widget.hasAccess())) return;
    const token = await requestToken();
    await unlessStopped(async () => {
      await widget.saveAccess(server, token);
      tokenIsOwn = true;
      // The new token revoked the old one, which may have made the widget clear itself.
      await publish();
    });
  };

  const flush = () => {
    if (!snapshot) return;
    changedInPause = false;
    clearTimeout(pause);
    pause = setTimeout(() => {
      pause = null;
      if (changedInPause) flush();
    }, THROTTLE_MS);

    unlessStopped(publish);
    // Offline this fails, and is tried again with the next write.
    renewal ??= renewToken()
      .catch(() => {})
      .finally(() => {
        renewal = null;
      });
  };

  return {
    flush,
    show: (next) => {
      snapshot = next;
      if (pause) changedInPause = true;
      else flush();
    },
    stop: () => {
      stopped = true;
      clearTimeout(pause);
    },
  };
};
