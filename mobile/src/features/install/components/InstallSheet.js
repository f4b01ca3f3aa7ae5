import { useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, Row, Segment, Sheet, Text } from '../../../components';
import { homeScreen } from '../../../services/homeScreen';

const PHONES = [
  { value: 'ios', label: 'iPhone or iPad' },
  { value: 'android', label: 'Android' },
];

const STEPS = {
  ios: [
    { icon: 'compass-outline', title: 'Open this page in Safari' },
    { icon: 'export-variant', title: 'Tap Share', subtitle: 'It may be behind the three dots' },
    { icon: 'plus-box-outline', title: 'Tap Add to Home Screen' },
    { icon: 'login', title: 'Open it from there and sign in' },
  ],
  android: [
    { icon: 'web', title: 'Open this page in Chrome' },
    { icon: 'dots-vertical', title: 'Tap the three dots' },
    {
      icon: 'cellphone-arrow-down',
      title: 'Tap Add to Home screen',
      subtitle: 'It may be called Install app',
    },
  ],
};

const InstallSheet = (props) => {
  const install = homeScreen.useInstall();
  const [phone, setPhone] = useState(homeScreen.isAndroid ? 'android' : 'ios');
  return (
    <Sheet title="Install the app" {...props}>
      {homeScreen.startsOffline ? (
        <Text variant="detail" tone="muted">
          It gets its own icon, and opens with your latest figures even with no signal.
        </Text>
      ) : (
        <Notice tone="warning">
          This server does not use HTTPS, so the app will need a connection each time it starts.
        </Notice>
      )}
      {install && <Button icon="download" label="Install now" onPress={install} />}
      <Segment label="Your phone" options={PHONES} value={phone} onChange={setPhone} />
      <View>
        {STEPS[phone].map((step) => (
          <Row key={step.icon} {...step} />
        ))}
      </View>
    </Sheet>
  );
};

export default InstallSheet;
