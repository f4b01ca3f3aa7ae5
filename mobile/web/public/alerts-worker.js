// Phones' browsers show a notification only through a service worker. This one handles taps on
// them, and nothing else: its scope holds no page.
async function openDashboard(eventId) {
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!page) return self.clients.openWindow(eventId ? `/app/events/${eventId}` : '/app/');
  if (eventId) page.postMessage({ tappedEventId: eventId });
  return page.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openDashboard(event.notification.data.eventId));
});
