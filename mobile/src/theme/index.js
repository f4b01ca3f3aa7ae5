import { t, worded } from '@event-sales/core/language';

import { colors, fonts } from './brand.js';

export { colors, fonts };

/** One of the six-digit colours above at an opacity from 0 to 1. */
export const tint = (tone, opacity = 0.15) =>
  colors[tone] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const channelLooks = {
  online: worded({ label: () => t('Online'), icon: 'web', color: colors.online }),
  link: worded({ label: () => t('Link'), icon: 'link-variant', color: colors.link }),
  generated: worded({
    label: () => t('Generated'),
    icon: 'ticket-confirmation',
    color: colors.generated,
  }),
  guest: worded({ label: () => t('Guests'), icon: 'account-heart', color: colors.guest }),
};

export const coverGradients = {
  draft: ['#262626', '#444444'],
  bright: [
    ['#7B2FF7', '#F107A3'],
    ['#134E80', '#35C4C0'],
    ['#FF8F00', '#C2185B'],
    ['#1A2980', '#8E54E9'],
    ['#0B6E4F', '#B5D33D'],
    ['#B31217', '#F7B733'],
  ],
};

const face = (weight, fontSize, lineHeight) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight,
});

export const typeScale = {
  hero: { ...face('extraBold', 36, 44), fontVariant: ['tabular-nums'] },
  title: face('bold', 24, 30),
  figure: { ...face('bold', 20, 26), fontVariant: ['tabular-nums'] },
  heading: face('bold', 18, 24),
  strong: face('semiBold', 16, 22),
  body: face('regular', 16, 22),
  label: face('semiBold', 14, 20),
  detail: face('regular', 14, 20),
  badge: face('semiBold', 12, 16),
  caption: face('regular', 12, 16),
  overline: { ...face('semiBold', 12, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, round: 999 };

export const size = {
  target: 44,
  control: 52,
  rail: 84,
  // The widest that a sheet or form, a page of one column, and one of two may be.
  column: 520,
  page: 760,
  broadPage: 1360,
  // From this window width, on a screen whose shorter side is `largeScreen`, a tab has two panes.
  wide: 840,
  largeScreen: 600,
};

export const outline = { borderWidth: 1, borderColor: colors.border };

export const centered = { alignItems: 'center', justifyContent: 'center' };

export const inline = { flexDirection: 'row', alignItems: 'center' };
