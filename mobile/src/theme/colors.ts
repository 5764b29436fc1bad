export const lightColors = {
  background: '#E3EDF4',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF3F8',
  border: '#C5D4DF',
  text: '#0E1A22',
  textSecondary: '#4B5B67',
  primary: '#0A4D78',
  primarySoft: '#D3E5F2',
  onPrimary: '#FFFFFF',
  success: '#14653C',
  successSoft: '#D8F0E1',
  warning: '#7A5200',
  warningSoft: '#FCE9B5',
  progress: '#B37A00',
  danger: '#A62A12',
  dangerSoft: '#FDE5DE',
  lateCheckout: '#58359F',
  lateCheckoutSoft: '#ECE6FA',
  /** Toasts and the undo bar, which contrast with the screen below them. */
  inverseSurface: '#0E1A22',
  onInverseSurface: '#F4F8FB',
  inversePrimary: '#8CC8F2',
  /** The tab bar and other bars that float over cards. */
  floatingSurface: '#FFFFFF',
  /** The pillow and the turned-back corner of a bed. */
  linen: '#FFFFFF',
  /** Live board tiles, which stand on the background and are read from a distance. */
  tileNotStarted: '#CED7DE',
  tileInProgress: '#FADF94',
  tileDone: '#B4E4C6',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0A151D',
  surface: '#172833',
  surfaceVariant: '#223846',
  border: '#37505F',
  text: '#F4F8FB',
  textSecondary: '#A9BCC9',
  primary: '#8CC8F2',
  primarySoft: '#1F425C',
  onPrimary: '#0A151D',
  success: '#7BDDA6',
  successSoft: '#15432D',
  warning: '#F6CB62',
  warningSoft: '#4A3A0E',
  progress: '#B37A00',
  danger: '#FF9C86',
  dangerSoft: '#4C2018',
  lateCheckout: '#C4AEF7',
  lateCheckoutSoft: '#33285A',
  inverseSurface: '#F4F8FB',
  onInverseSurface: '#0E1A22',
  inversePrimary: '#0A4D78',
  floatingSurface: '#223846',
  linen: '#527085',
  tileNotStarted: '#223846',
  tileInProgress: '#4A3A0E',
  tileDone: '#15432D',
};

/** Each tone pairs a text color with the soft background on which it is legible. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  lateCheckout: { foreground: 'lateCheckout', background: 'lateCheckoutSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
