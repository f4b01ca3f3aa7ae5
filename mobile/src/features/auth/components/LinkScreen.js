import { t } from '@event-sales/core/language';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, EmptyState, FormScreen, QueryView } from '../../../components';
import { device } from '../../../services/device';
import { selectServerUrl } from '../../../store/sessionSlice';
import { useLinkPreviewQuery } from '../authApi';
import { LINK_PATHS } from '../links';
import { hostOf, parseServerAddress } from '../serverAddress';
import { useGoHome } from '../useGoHome';
import { isDeadLink, useSpendLink } from '../useSpendLink';
import BrokenLink from './BrokenLink';

const CheckedLink = ({ kind, token, serverUrl, children }) => {
  const { name } = useRoute();
  const query = useLinkPreviewQuery({ kind, token, serverUrl });
  const { spend, refusal } = useSpendLink();
  // A form that is showing stays, since it may have used the link itself.
  const dead = refusal ?? (!query.currentData && isDeadLink(query.error) && query.error);
  if (dead) return <BrokenLink message={dead.message} />;

  const params = `token=${encodeURIComponent(token)}&server=${encodeURIComponent(serverUrl)}`;
  return (
    <>
      <QueryView query={query} skeleton={[140, 76, 52]}>
        {(preview) => children({ token, serverUrl, preview, spend })}
      </QueryView>
      {device.openPhoneApp && (
        <Button
          kind="quiet"
          icon="cellphone"
          label={t('Open in the phone app')}
          onPress={() => device.openPhoneApp(`${LINK_PATHS[name]}?${params}`)}
        />
      )}
    </>
  );
};

const LinkContent = (props) => {
  const { token, server } = useRoute().params ?? {};
  const current = useSelector(selectServerUrl);
  const [trusted, setTrusted] = useState(current);
  const { url: serverUrl, error } = server ? parseServerAddress(server) : { url: current };

  if (!token || !serverUrl) {
    return (
      <BrokenLink
        message={error ?? t('Part of it is missing. Copy the whole link and try again.')}
      />
    );
  }
  if (serverUrl !== trusted && !device.choosesServer) {
    return (
      <BrokenLink
        message={t('It belongs to {host}. Open it there.', { host: hostOf(serverUrl) })}
      />
    );
  }
  // Anyone can send a link, so no other server hears from the phone until its owner agrees.
  if (serverUrl !== trusted) {
    return (
      <EmptyState
        icon="server-network"
        title={t('Connect to {host}?', { host: hostOf(serverUrl) })}
        message={t(
          'This link uses that server, which will receive the password you enter. Continue only if you know it.',
        )}
        action={{ label: t('Connect'), onPress: () => setTrusted(serverUrl) }}
      />
    );
  }
  return <CheckedLink key={token} token={token} serverUrl={serverUrl} {...props} />;
};

/**
 * A screen opened by a single-use link. Its child is `({ token, serverUrl, preview, spend }) => …`,
 * and shows only if the link still works.
 */
const LinkScreen = ({ title, ...content }) => (
  <FormScreen title={title} onBack={useGoHome()}>
    <LinkContent {...content} />
  </FormScreen>
);

export default LinkScreen;
