import { useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectProfile } from '../../api/profileApi';
import { watchForeground } from '../../services/foreground';
import { selectSignedIn } from '../../store/sessionSlice';
import { useLanguage } from '../../utils/language';
import { toSnapshot } from './snapshot';
import { clearWidget, linkWidget } from './widgetLink';
import { widgetWording } from './wording';

// Not an endpoint, so that the token never enters the store.
const fetchToken = async (_dispatch, _getState, { client }) =>
  (await client.request({ method: 'POST', url: '/profile/widget-token' })).token;

const isFollowing = (state, eventId) =>
  selectSignedIn(state) && selectProfile(state)?.followedEventId === eventId;

/** Keeps the widget on an event's figures. A null event clears it; undefined is not yet known. */
export const useWidget = (eventId, figures) => {
  const store = useStore();
  // Each new session has a new `owner`, and needs a token of its own.
  const owner = useSelector((state) => state.session.owner);
  const locale = useLanguage();
  const link = useRef(null);

  useEffect(() => {
    if (eventId === null) clearWidget();
    if (!eventId || !owner) return undefined;

    const current = linkWidget({
      server: owner.serverUrl,
      requestToken: () => store.dispatch(fetchToken),
    });
    link.current = current;
    // Timers stop in the background, which is just when the widget comes into view.
    const stopWatching = watchForeground(current.flush);
    return () => {
      stopWatching();
      current.stop();
      // Android also unmounts the app when it is closed, and then the widget must stay.
      if (!isFollowing(store.getState(), eventId)) clearWidget();
    };
  }, [eventId, owner, store]);

  useEffect(() => {
    if (eventId && figures)
      link.current?.show({ ...toSnapshot(eventId, figures), ...widgetWording() });
  }, [eventId, owner, figures, locale]);
};
