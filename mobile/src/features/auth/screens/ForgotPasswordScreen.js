import { t } from '@event-sales/core/language';
import { useSelector } from 'react-redux';

import { FormScreen } from '../../../components';
import { selectKnownEmail, selectServerUrl } from '../../../store/sessionSlice';
import ResetRequest from '../components/ResetRequest';
import { useGoHome } from '../useGoHome';

const ForgotPasswordScreen = () => (
  <FormScreen title={t('Reset your password')} onBack={useGoHome()}>
    <ResetRequest serverUrl={useSelector(selectServerUrl)} email={useSelector(selectKnownEmail)} />
  </FormScreen>
);

export default ForgotPasswordScreen;
