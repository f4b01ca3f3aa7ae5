import {
  StackActions,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { paneRouter } from './paneRouter';
import Panes from './Panes';

const PaneNavigator = (props) => {
  const { state, navigation, descriptors, describe, render } = useNavigationBuilder(
    paneRouter,
    props,
  );
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        const { key, index } = navigation.getState();
        if (navigation.isFocused() && index > 0) {
          navigation.dispatch({ ...StackActions.popToTop(), target: key });
        }
      }),
    [navigation],
  );
  return render(
    <Panes state={state} navigation={navigation} descriptors={descriptors} describe={describe} />,
  );
};

/** A tab's native stack. In a wide window its first screen stays in view, beside the others. */
export const createPaneNavigator = createNavigatorFactory(PaneNavigator);
