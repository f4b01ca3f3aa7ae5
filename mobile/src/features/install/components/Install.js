import { t } from '@event-sales/core/language';

import { Button, Row, useSheet } from '../../../components';
import { homeScreen } from '../../../services/homeScreen';
import InstallSheet from './InstallSheet';

const Offer = ({ as: Control, ...props }) => {
  const sheet = useSheet();
  if (!homeScreen.useCanInstall()) return null;
  return (
    <>
      <Control icon="cellphone-arrow-down" onPress={() => sheet.open()} {...props} />
      <InstallSheet {...sheet.props} />
    </>
  );
};

export const InstallRow = () => (
  <Offer as={Row} title={t('Install the app')} subtitle={t('Open it from your home screen')} />
);

export const InstallButton = () => (
  <Offer as={Button} compact kind="quiet" label={t('Install the app')} />
);
