import { AppRegistry } from 'react-native';

import '../index';
import { name } from '../app.json';
import { colors } from '../src/theme';

// Stored writes and cached replies need their endpoints before their screens are loaded.
import.meta.glob('../src/{api/*,features/*/*Api}.js', { eager: true });

const { style } = document.documentElement;
['page', 'accent', 'text'].forEach((tone) => style.setProperty(`--${tone}`, colors[tone]));

// Tabs share one cookie and one cache, so each follows a sign-in or sign-out made in another.
const personIn = (stored) => {
  const { signedIn, owner = 'null' } = JSON.parse(stored ?? '{}');
  return signedIn === 'true' && JSON.parse(owner)?.userId;
};
window.addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key === 'persist:session' && personIn(oldValue) !== personIn(newValue)) location.reload();
});

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
