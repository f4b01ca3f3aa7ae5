import { useEffect } from 'react';

/** While `listening`, sends what a keyboard-style scanner types to `field`, wherever the focus is. */
export const useScannerKeys = (field, listening) => {
  useEffect(() => {
    if (!listening) return undefined;
    const redirect = ({ key, ctrlKey, metaKey }) => {
      if (key?.trim().length === 1 && !ctrlKey && !metaKey) field.current?.focus();
    };
    document.addEventListener('keydown', redirect);
    return () => document.removeEventListener('keydown', redirect);
  }, [field, listening]);
};
