export const colors = {
  page: '#000000',
  card: '#111111',
  raised: '#161616',
  sheet: '#1A1A1A',
  track: '#262626',
  border: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  clear: 'transparent',
  // What shows through the transparent parts of a picked picture.
  paper: '#FFFFFF',
  accent: '#FFCC00',
  onAccent: '#000000',
  text: '#FFFFFF',
  muted: '#A0AAB5',
  faint: '#8A95A5',
  good: '#2ED573',
  warning: '#FF8F00',
  // Light enough to keep a contrast of 4.5 on its own tint over a sheet.
  error: '#FF6459',
  online: '#FFCC00',
  link: '#2196F3',
  generated: '#FF8F00',
  guest: '#E6E9ED',
};

/** One of the six-digit colours above at an opacity from 0 to 1. */
export const tint = (tone, opacity = 0.15) =>
  colors[tone] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const channelLooks = {
  online: { label: 'Online', icon: 'web', color: colors.online },
  link: { label: 'Link', icon: 'link-variant', color: colors.link },
  generated: { label: 'Generated', icon: 'ticket-confirmation', color: colors.generated },
  guest: { label: 'Guests', icon: 'account-heart', color: colors.guest },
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

export const fonts = {
  regular: 'Outfit-Regular',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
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
