// Pills and banners use the same fills in both schemes.
const SHARED_COLORS = {
  accent: '#8852E0',
  onAccent: '#FFFFFF',
  successFill: '#5DC47E',
  warningFill: '#F2B036',
  errorFill: '#F45152',
  infoFill: '#53B6EB',
  onStatusFill: '#11161F',
  transparent: 'transparent',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#09090B',
  card: '#111114',
  field: '#0C0C0E',
  raised: '#16161A',
  track: '#1F1F24',
  border: '#27272B',
  text: '#F2F2F2',
  textSecondary: '#A1A1AA',
  placeholder: '#85858F',
  accentText: '#B492EE',
  accentTonal: '#33224F',
  success: '#5DC47E',
  warning: '#F2B036',
  error: '#F45152',
  info: '#53B6EB',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  accentShadow: 'rgba(136, 82, 224, 0.4)',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#F6F6F9',
  card: '#FFFFFF',
  field: '#F0F0F4',
  raised: '#FFFFFF',
  track: '#E9E9ED',
  border: '#D9D9DD',
  text: '#121216',
  textSecondary: '#4D4D56',
  placeholder: '#6A6A74',
  accentText: '#6D34CC',
  accentTonal: '#DBCBF6',
  success: '#1B7340',
  warning: '#8A5A00',
  error: '#C62828',
  info: '#0B6A9E',
  pressed: 'rgba(18, 18, 22, 0.1)',
  scrim: 'rgba(18, 18, 22, 0.42)',
  shadow: 'rgba(18, 18, 22, 0.16)',
  accentShadow: 'rgba(136, 82, 224, 0.35)',
};

export type StatusTone = 'success' | 'warning' | 'error' | 'info';
