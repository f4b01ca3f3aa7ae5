import { useDispatch, useSelector } from 'react-redux';

import { selectSignedIn } from '../../store/sessionSlice';
import { declarations } from './repeatable';
import { selectWrites, writeForgotten } from './writesSlice';

/** The writes whose reply was lost: `{ key, status, subject, message, place, forget() }`. */
export const useLateWrites = () => {
  const dispatch = useDispatch();
  const signedIn = useSelector(selectSignedIn);
  return useSelector(selectWrites)
    .filter(({ status }) => signedIn && status !== 'sending')
    .map(({ key, name, arg, status, message }) => {
      const { describe, opens } = declarations.get(name);
      const forget = () => dispatch(writeForgotten(key));
      return { key, status, message, subject: describe(arg), place: opens?.(arg), forget };
    });
};
