import { LINK_PATHS } from './links';
import ConfirmEmailScreen from './screens/ConfirmEmailScreen';
import FirstRunScreen from './screens/FirstRunScreen';
import ForgotPasswordScreen from './screens/ForgotPasswordScreen';
import InvitationScreen from './screens/InvitationScreen';
import ResetPasswordScreen from './screens/ResetPasswordScreen';
import SignInScreen from './screens/SignInScreen';

export { default as PasteLinkSheet } from './components/PasteLinkSheet';
export { deleteAccount } from './deletedAccount';
export { sharePersonalData } from './personalData';
export { hostOf } from './serverAddress';

const openedByLink = (name, component) => ({
  name,
  component,
  path: LINK_PATHS[name],
  anyone: true,
});

export default {
  screens: [
    { name: 'SignIn', path: 'sign-in', component: SignInScreen },
    { name: 'ForgotPassword', path: 'forgot-password', component: ForgotPasswordScreen },
    openedByLink('FirstRun', FirstRunScreen),
    openedByLink('Invitation', InvitationScreen),
    openedByLink('ResetPassword', ResetPasswordScreen),
    openedByLink('ConfirmEmail', ConfirmEmailScreen),
  ],
};
