import { useRoute } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, EmptyState, FormScreen } from '../../../components';
import { device } from '../../../services/device';
import { selectServerUrl } from '../../../store/sessionSlice';
import { LINK_PATHS } from '../links';
import { hostOf, parseServerAddress } from '../serverAddress';
import { useGoHome } from '../useGoHome';

export const BrokenLink = ({ message }) => (
  <EmptyState
    icon="link-variant-off"
    tone="warning"
    title="This link does not work"
    message={message}
  />
);

const LinkContent = ({ children }) => {
  const { name, params: { token, server } = {} } = useRoute();
  const current = useSelector(selectServerUrl);
  const [trusted, setTrusted] = useState(current);
  const { url: serverUrl, error } = server ? parseServerAddress(server) : { url: current };

  if (!token || !serverUrl) {
    return (
      <BrokenLink message={error ?? 'Part of it is missing. Copy the whole link and try again.'} />
    );
  }
  if (serverUrl !== trusted && !device.choosesServer) {
    return <BrokenLink message={`It belongs to ${hostOf(serverUrl)}. Open it there.`} />;
  }
  // Anyone can send a link, so no other server hears from the phone until its owner agrees.
  if (serverUrl !== trusted) {
    return (
      <EmptyState
        icon="server-network"
        title={`Connect to ${hostOf(serverUrl)}?`}
        message="This link uses that server, which will receive the password you enter. Continue only if you know it."
        action={{ label: 'Connect', onPress: () => setTrusted(serverUrl) }}
      />
    );
  }
  const query = `token=${encodeURIComponent(token)}&server=${encodeURIComponent(serverUrl)}`;
  return (
    <Fragment key={token}>
      {children({ token, serverUrl })}
      {device.openPhoneApp && (
        <Button
          kind="quiet"
          icon="cellphone"
          label="Open in the phone app"
          onPress={() => device.openPhoneApp(`${LINK_PATHS[name]}?${query}`)}
        />
      )}
    </Fragment>
  );
};

/** A screen opened by a link. Its child is `({ token, serverUrl }) => …`. */
const LinkScreen = ({ title, children }) => (
  <FormScreen title={title} onBack={useGoHome()}>
    <LinkContent>{children}</LinkContent>
  </FormScreen>
);

export default LinkScreen;
