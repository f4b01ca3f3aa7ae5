import { toast } from '../services/overlays';

/** Awaits an action that has no form, and toasts how it went. Resolves to whether it worked. */
export const attempt = async (action, success) => {
  try {
    await action;
    if (success) toast(success);
    return true;
  } catch (error) {
    toast(error.message, 'error');
    return false;
  }
};
