import { t, worded } from '@event-sales/core/language';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, Row, Segment, Sheet, Text } from '../../../components';
import { homeScreen } from '../../../services/homeScreen';

const PHONES = [
  worded({ value: 'ios', label: () => t('iPhone or iPad') }),
  { value: 'android', label: 'Android' },
];

const STEPS = {
  ios: [
    worded({ icon: 'compass-outline', title: () => t('Open this page in Safari') }),
    worded({
      icon: 'export-variant',
      title: () => t('Tap Share'),
      subtitle: () => t('It may be behind the three dots'),
    }),
    worded({ icon: 'plus-box-outline', title: () => t('Tap Add to Home Screen') }),
    worded({ icon: 'login', title: () => t('Open it from there and sign in') }),
  ],
  android: [
    worded({ icon: 'web', title: () => t('Open this page in Chrome') }),
    worded({ icon: 'dots-vertical', title: () => t('Tap the three dots') }),
    worded({
      icon: 'cellphone-arrow-down',
      title: () => t('Tap Add to Home screen'),
      subtitle: () => t('It may be called Install app'),
    }),
  ],
};

const InstallSheet = (props) => {
  const install = homeScreen.useInstall();
  const [phone, setPhone] = useState(homeScreen.isAndroid ? 'android' : 'ios');
  return (
    <Sheet title={t('Install the app')} {...props}>
      {homeScreen.startsOffline ? (
        <Text variant="detail" tone="muted">
          {t('It gets its own icon, and opens with your latest figures even with no signal.')}
        </Text>
      ) : (
        <Notice tone="warning">
          {t(
            'This server does not use HTTPS, so the app will need a connection each time it starts.',
          )}
        </Notice>
      )}
      {install && <Button icon="download" label={t('Install now')} onPress={install} />}
      <Segment label={t('Your phone')} options={PHONES} value={phone} onChange={setPhone} />
      <View>
        {STEPS[phone].map((step) => (
          <Row key={step.icon} {...step} />
        ))}
      </View>
    </Sheet>
  );
};

export default InstallSheet;
