import { t } from '@event-sales/core/language';
import { MINUTE } from '@event-sales/core/time';

import { formatMeasure } from './measures';

const LOOKS = [
  { icon: 'trending-down', tone: 'error' },
  { icon: 'trending-neutral', tone: 'muted' },
  { icon: 'trending-up', tone: 'good' },
];

/** The first of three things for a lag, the second for a tie and the third for a lead. */
export const bySign = (difference, choices) => choices[Math.sign(difference) + 1];

export const leadLook = (difference) => bySign(difference, LOOKS);

/** A LeadMark's props: "38 ahead", "€40.00 behind" or "Level". */
export const leadBetween = (current, previous, measure, money) => {
  const difference = current[measure] - previous[measure];
  const gap = formatMeasure(Math.abs(difference), measure, money);
  return {
    difference,
    words: bySign(difference, [t('{gap} behind', { gap }), t('Level'), t('{gap} ahead', { gap })]),
  };
};

/** A time that stands for its whole minute, so that what follows the clock is drawn once in each. */
export const thisMinute = (time) => time - (time % MINUTE) + 1;
