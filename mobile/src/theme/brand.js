// The web build reads this too, so it imports nothing.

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

export const fonts = {
  regular: 'Outfit-Regular',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
};
