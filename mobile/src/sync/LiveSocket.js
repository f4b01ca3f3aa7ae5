import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../api/api';
import { selectProfile } from '../api/profileApi';
import { useForeground } from '../services/foreground';
import { notifications } from '../services/notifications';
import {
  eventOutdated,
  selectOffline,
  socketClosed,
  socketDown,
  socketHeard,
  socketReady,
  spreadChanged,
} from '../store/connectionSlice';
import { getTokens } from '../store/sessionActions';
import { selectServerUrl } from '../store/sessionSlice';
import { feed } from './feed';
import { mergeBacklog } from './merging';
import { openLiveSocket } from './socket';

const HEARD_EVERY_MS = 1000;

const connect = (serverUrl) => (dispatch, getState) => {
  let heardAt = 0;
  const reloadAccess = () => dispatch(api.util.invalidateTags(['Profile', 'Events', 'Event']));

  const socket = openLiveSocket({
    serverUrl,
    tokens: dispatch(getTokens()),
    onRefused: reloadAccess,
    onReady: () => {
      // An `access` message may have been missed. The end of Offline fetches everything anyway.
      if (getState().connection.liveDown && !selectOffline(getState())) reloadAccess();
      dispatch(socketReady());
      feed.attach(socket.send, () => dispatch(mergeBacklog()));
    },
    onDown: () => dispatch(socketDown()),
    onSpread: (spreadMs) => dispatch(spreadChanged(spreadMs)),
    onMessage: (message) => {
      if (Date.now() - heardAt >= HEARD_EVERY_MS) heardAt = dispatch(socketHeard()).meta.at;
      if (message.type === 'resync' && message.spreadMs) dispatch(eventOutdated(message.eventId));
      if (message.eventId) feed.receive(message);
      if (message.type === 'access') {
        reloadAccess();
        feed.retryRefused();
      }
    },
  });

  return () => {
    socket.close();
    feed.detach();
    dispatch(socketClosed());
  };
};

const selectAwaitsAlerts = (state) => {
  const { notifySales, followedEventId } = selectProfile(state) ?? {};
  return !!notifySales && !!followedEventId;
};

/** Holds the socket open while the app has a network and is in view, or can alert while hidden. */
const LiveSocket = () => {
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const hasNetwork = useSelector((state) => state.connection.networkLostAt === null);
  const alertsWhileHidden = useSelector(selectAwaitsAlerts) && notifications.showsInBackground();
  const wanted = (useForeground() || alertsWhileHidden) && hasNetwork;
  useEffect(
    () => (wanted ? dispatch(connect(serverUrl)) : undefined),
    [dispatch, serverUrl, wanted],
  );
  return null;
};

export default LiveSocket;
