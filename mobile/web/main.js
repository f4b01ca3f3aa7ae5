import { AppRegistry } from 'react-native';

import '../index';
import { name } from '../app.json';
import { colors, size } from '../src/theme';

const { style } = document.documentElement;
['page', 'track', 'accent', 'text'].forEach((tone) => style.setProperty(`--${tone}`, colors[tone]));
style.setProperty('--column', `${size.column}px`);

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
