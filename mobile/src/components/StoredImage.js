import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getTokens } from '../store/sessionActions';
import { selectServerUrl } from '../store/sessionSlice';
import { useOffline } from '../sync';

/** A stored image. Its path never shows another picture, so a phone keeps it for offline use. */
const StoredImage = ({ path, thumbnail, label = '', style }) => {
  const dispatch = useDispatch();
  const uri = useSelector(selectServerUrl) + path + (thumbnail ? '?size=thumbnail' : '');
  const offline = useOffline();
  const [token, setToken] = useState(null);

  useEffect(() => {
    dispatch(getTokens())
      .current()
      // With no token to be had, the cache can still answer.
      .then(setToken, () => setToken(''));
  }, [dispatch, offline]);

  const source = useMemo(
    () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token],
  );
  return token !== null && <Image source={source} accessibilityLabel={label} style={style} />;
};

export default StoredImage;
