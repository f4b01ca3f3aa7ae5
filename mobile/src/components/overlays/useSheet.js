import { useCallback, useState } from 'react';

/**
 * For a sheet about one thing. `subject` outlasts the closing, and `key` changes with each
 * `open(subject)`, so that a form inside starts afresh. Spread `props` on the sheet.
 */
export const useSheet = () => {
  const [{ visible, ...state }, setState] = useState({ key: 0, visible: false });
  const open = useCallback(
    (subject) => setState(({ key }) => ({ key: key + 1, visible: true, subject })),
    [],
  );
  const onClose = () => setState((shown) => ({ ...shown, visible: false }));
  return { ...state, open, props: { visible, onClose } };
};
