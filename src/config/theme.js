export const COLORS = {
  background: '#0B0C0F',
  tabBar: '#111318',
  card: '#17191E',
  border: '#262930',
  control: '#31353E',
  text: '#F5F5F2',
  secondaryText: '#A3A7B0',
  accent: '#FFB000',
  accentSurface: '#261E0A',
  success: '#4CD98A',
  danger: '#FF7A70',
  dangerSurface: '#3A1614',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export const LIGHT_COLORS = {
  background: '#000000',
  litChevron: COLORS.accent,
  unlitChevron: '#1A1305',
  tailFill: '#800000',
  tailRim: '#C80000',
  brake: '#FF0000',
  forwardBar: '#E01818',
  forwardCore: '#FFD9D4',
};

export const FONTS = { regular: 'Prompt_400Regular', medium: 'Prompt_500Medium', semiBold: 'Prompt_600SemiBold' };

export const SIZES = {
  screenMargin: 20,
  gap: 12,
  cardPadding: 16,
  cardRadius: 20,
  rowHeight: 56,
  buttonHeight: 60,
  touchTarget: 48,
  icon: 22,
  columnMaxWidth: 560,
};

export const OPACITY = { pressed: 0.7, disabled: 0.45 };

// Text on the Rear Display grows less than elsewhere, because it takes its space from the light.
export const DISPLAY_MAX_FONT_SCALE = 1.3;
