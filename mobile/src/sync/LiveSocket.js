import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../api/api';
import { synced } from '../api/reachability';
import { useForeground } from '../services/foreground';
import { liveDownChanged } from '../store/connectionSlice';
import { getTokens } from '../store/sessionActions';
import { selectServerUrl } from '../store/sessionSlice';
import { feed } from './feed';
import { connectedChanged } from './liveSlice';
import { openLiveSocket } from './socket';

const SYNCED_EVERY_MS = 1000;

const connect = (dispatch, serverUrl) => {
  let syncedAt = 0;
  const reloadAccess = () => dispatch(api.util.invalidateTags(['Profile', 'Events', 'Event']));
  const setConnected = (connected, down) => {
    dispatch(connectedChanged(connected ? Date.now() : null));
    dispatch(liveDownChanged(down));
  };
  let wasDown = false;

  const socket = openLiveSocket({
    serverUrl,
    tokens: dispatch(getTokens()),
    onRefused: reloadAccess,
    onReady: () => {
      setConnected(true, false);
      feed.attach(socket.send);
      // An `access` message may have been missed meanwhile.
      if (wasDown) reloadAccess();
      wasDown = false;
    },
    onDown: () => {
      wasDown = true;
      setConnected(false, true);
    },
    onMessage: (message) => {
      if (Date.now() - syncedAt >= SYNCED_EVERY_MS) syncedAt = dispatch(synced()).payload;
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
    setConnected(false, false);
  };
};

/** Holds the socket open while the app is in the foreground and has a network. */
const LiveSocket = () => {
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const hasNetwork = useSelector((state) => state.connection.hasNetwork);
  const wanted = useForeground() && hasNetwork;
  useEffect(
    () => (wanted ? connect(dispatch, serverUrl) : undefined),
    [dispatch, serverUrl, wanted],
  );
  return null;
};

export default LiveSocket;
