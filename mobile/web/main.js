import { AppRegistry } from 'react-native';

import '../index';
import { name } from '../app.json';
import { eraseStored, stopStoring } from '../src/store/stored';
import { colors } from '../src/theme';

// Stored writes and cached replies need their endpoints before their screens are loaded.
import.meta.glob('../src/{api/*,features/*/*Api}.js', { eager: true });

const { style } = document.documentElement;
['page', 'accent', 'text'].forEach((tone) => style.setProperty(`--${tone}`, colors[tone]));

// Tabs share one cookie and one cache, so each follows a sign-in or sign-out made in another.
const fieldOf = (session, field) => JSON.parse(JSON.parse(session)?.[field] ?? 'null');
const personIn = (session) => !!fieldOf(session, 'signedIn') && fieldOf(session, 'owner')?.userId;
window.addEventListener('storage', ({ key, oldValue, newValue }) => {
  if (key !== 'persist:session' || personIn(oldValue) === personIn(newValue)) return;
  // This tab would store the last person's figures again as it unloads, or may just have done so.
  stopStoring();
  if (!fieldOf(newValue, 'owner')) eraseStored();
  location.reload();
});

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
