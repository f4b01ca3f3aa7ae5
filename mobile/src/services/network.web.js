export const watchNetwork = (listener) => {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  report();
  events.forEach((event) => window.addEventListener(event, report));
  return () => events.forEach((event) => window.removeEventListener(event, report));
};
