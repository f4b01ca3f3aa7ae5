import { memo } from 'react';

import { colors } from '../theme';
import Glyph from './Glyph';

/** Decoration only: the control or text beside an icon carries its meaning. */
const Icon = ({ name, size = 22, tone = 'text', style }) => (
  <Glyph aria-hidden name={name} size={size} color={colors[tone]} style={style} />
);

export default memo(Icon);
