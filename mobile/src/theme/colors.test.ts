import { darkColors, lightColors, tones, type ColorName } from './colors';

const WCAG_AA_TEXT_RATIO = 4.5;
const WCAG_AA_GRAPHIC_RATIO = 3;

function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = ['background', 'surface', 'surfaceVariant', 'floatingSurface'];
const textPairs: [ColorName, ColorName][] = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['textSecondary', 'successSoft'],
  ['textSecondary', 'tileNotStarted'],
  ['warning', 'tileInProgress'],
  ['success', 'tileDone'],
];
for (const { foreground, background } of Object.values(tones)) {
  textPairs.push([foreground, background], ['text', background]);
  for (const surface of surfaces) textPairs.push([foreground, surface]);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  test.each(textPairs)('%s text on %s meets WCAG AA', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_TEXT_RATIO,
    );
  });

  test('the progress bar meets WCAG AA against its track', () => {
    expect(getContrastRatio(colors.progress, colors.surfaceVariant)).toBeGreaterThanOrEqual(
      WCAG_AA_GRAPHIC_RATIO,
    );
  });
});
