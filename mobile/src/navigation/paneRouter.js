import { StackRouter } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { isWide } from '../services/panes';

/** A stack in which a choice on the first screen replaces whatever is open beside it. */
export const paneRouter = (options) => {
  const stack = StackRouter(options);
  const getStateForAction = (state, action, config) => {
    const [first, second] = state.routes;
    if (action.type !== 'NAVIGATE' || action.source !== first.key || !second || !isWide()) {
      return stack.getStateForAction(state, action, config);
    }
    const { name, params } = action.payload;
    const isOpen = second.name === name && shallowEqual(second.params, params);
    const routes = isOpen ? [first, second] : [first];
    return stack.getStateForAction({ ...state, routes, index: routes.length - 1 }, action, config);
  };
  return { ...stack, getStateForAction };
};
