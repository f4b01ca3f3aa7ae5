import { Clipboard } from 'react-native-web';

// Not navigator.clipboard, which a page served over plain HTTP does not have.
export const copyText = async (text) => Clipboard.setString(text);
