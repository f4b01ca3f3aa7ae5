import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { selectProfile, useProfile, useUpdateProfileMutation } from '../../api/profileApi';
import { hidesMoney } from '../../services/display';
import { useForeground } from '../../services/foreground';
import { openInTab } from '../../services/navigation';
import { notifications } from '../../services/notifications';
import { useLiveChanges, useLiveDashboard, useOffline } from '../../sync';
import { changesHeard, permissionRead, unfollowed } from './alertsSlice';
import { createAnnouncer } from './announcer';
import { createLocalPushGateway } from './pushGateway';
import { useAlertsOn } from './useAlertSetting';
import { useMilestones } from './useMilestones';
import { useMissedSales } from './useMissedSales';
import { settingsOf } from './useSettings';

const show = (alert) =>
  notifications.show(alert).catch((error) => console.warn(`Alert: ${error.message}`));

// A rush reads these for every sale.
const selectSettings = createSelector(
  [selectProfile, (_state, inPublic) => inPublic],
  (profile, inPublic) => ({ ...settingsOf(profile), ...(inPublic && { hideAmounts: true }) }),
);

const openDashboard = (eventId) => openInTab('Events', 'Dashboard', { eventId });

/** The gateway, registered while alerts are on, with its token saved to the profile. */
const usePushGateway = (on) => {
  const [gateway] = useState(createLocalPushGateway);
  const [save] = useUpdateProfileMutation();
  const offline = useOffline();
  useEffect(() => {
    if (!on) {
      gateway.unregister();
      return;
    }
    gateway.register().then((pushToken) => !offline && save({ pushToken }));
  }, [gateway, offline, on, save]);
  return gateway;
};

const EventAlerts = ({ eventId, gateway, on }) => {
  const { dispatch, getState } = useStore();
  const [announcer] = useState(() =>
    createAnnouncer(show, () => selectSettings(getState(), hidesMoney.get())),
  );
  const query = useLiveDashboard(eventId);
  const event = query.currentData;

  useEffect(() => gateway.onMessage(announcer.sale), [announcer, gateway]);
  useEffect(() => announcer.stop, [announcer, on]);

  // A sale can arrive before the dashboard, which gives the event's name and currency.
  const waiting = useRef([]);
  const deliver = () => {
    if (event) gateway.deliver(waiting.current.splice(0), event);
  };
  useEffect(deliver);
  useLiveChanges(eventId, (changes) => {
    dispatch(changesHeard(changes));
    waiting.current.push(...changes);
    deliver();
  });

  const onMissed = useCallback(
    (dashboard, missed, wasAway) => {
      if (!on) return;
      if (wasAway) announcer.away(dashboard, missed);
      // A large batch comes with no messages.
      else announcer.fold(dashboard, missed);
    },
    [announcer, on],
  );
  useMissedSales(query, onMissed);

  const onReached = useCallback(
    (...reached) => on && announcer.milestone(...reached),
    [announcer, on],
  );
  useMilestones(event, onReached);
  return null;
};

/** Draws nothing: it alerts of the followed event's sales, whichever screen is open. */
const AlertFeed = () => {
  const dispatch = useDispatch();
  const { followedEventId: eventId, hideAmounts } = useProfile() ?? {};
  const foreground = useForeground();
  const on = useAlertsOn();
  const gateway = usePushGateway(on);

  useEffect(() => notifications.onPress(openDashboard), []);
  useEffect(() => {
    if (foreground) notifications.permission().then((now) => dispatch(permissionRead(now)));
  }, [dispatch, foreground]);
  useEffect(() => {
    if (eventId === null) dispatch(unfollowed());
  }, [dispatch, eventId]);

  // Alerts that are already on the lock screen name their amounts.
  const wereHidden = useRef(hideAmounts);
  useEffect(() => {
    if (hideAmounts && !wereHidden.current) notifications.clear();
    wereHidden.current = hideAmounts;
  }, [hideAmounts]);

  return eventId ? <EventAlerts key={eventId} eventId={eventId} gateway={gateway} on={on} /> : null;
};

export default AlertFeed;
