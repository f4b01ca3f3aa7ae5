import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePane } from '../../services/panes';

/** For a row of a tab's first screen: whether the screen beside it has this `id` as its `param`. */
export const useIsOpenBeside = (param, id) => usePane().beside?.params?.[param] === id;

/**
 * For a tab's first screen: until a row is chosen, `screen` shows the first of `ids` beside it.
 * That one stays for as long as it is listed, however the order changes.
 */
export const useFirstBeside = (screen, param, ids) => {
  const navigation = useNavigation();
  const [kept, keep] = useState();
  const id = ids.includes(kept) ? kept : ids[0];
  if (id !== kept) keep(id);
  useEffect(() => {
    navigation.setOptions({ beside: id && { name: screen, params: { [param]: id } } });
  }, [navigation, screen, param, id]);
};
