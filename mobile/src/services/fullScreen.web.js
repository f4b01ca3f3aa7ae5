/** A browser allows this only after a tap, so a reloaded page waits for one. An iPhone has none. */
export const enterFullScreen = () => {
  const watching = new AbortController();
  const request = () => document.documentElement.requestFullscreen?.().catch(waitForTap);
  const waitForTap = () =>
    document.addEventListener('click', request, { once: true, signal: watching.signal });
  request();
  return () => {
    watching.abort();
    if (document.fullscreenElement) document.exitFullscreen();
  };
};
