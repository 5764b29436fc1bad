import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { tones, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './SurfaceContext';

const WIDTH = 184;
const HEIGHT = 124;

/** The blanket of a bed that is 72 wide and 100 high. */
const MADE_BLANKET_PATH = 'M0 30H72V86a14 14 0 0 1-14 14H14A14 14 0 0 1 0 86Z';
const UNMADE_BLANKET_PATH = 'M0 30H48L72 52V86a14 14 0 0 1-14 14H14A14 14 0 0 1 0 86Z';

function BedDrawing({
  tone,
  isMade,
  transform,
}: {
  tone: Tone;
  isMade: boolean;
  transform: string;
}) {
  const colors = useColors();
  const mattressColor = colors[useControlFill()];
  const blanketColor = colors[tones[tone].foreground];

  return (
    <G transform={transform}>
      <Rect width={72} height={100} rx={14} fill={mattressColor} />
      <Rect
        x={17}
        y={8}
        width={38}
        height={15}
        rx={7}
        fill={colors.border}
        transform={isMade ? undefined : 'rotate(-7 36 15)'}
      />
      <Path
        d={isMade ? MADE_BLANKET_PATH : UNMADE_BLANKET_PATH}
        fill={blanketColor}
        opacity={isMade ? 1 : 0.26}
      />
      {isMade ? (
        <Rect y={30} width={72} height={10} fill={mattressColor} opacity={0.55} />
      ) : (
        <Path d="M48 30L72 52L49 50Z" fill={blanketColor} opacity={0.3} />
      )}
    </G>
  );
}

/** A made bed between two unmade ones, with `icon` on its blanket. */
export function BedIllustration({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT}>
        <BedDrawing tone={tone} isMade={false} transform="translate(1 36) rotate(-9) scale(0.68)" />
        <BedDrawing
          tone={tone}
          isMade={false}
          transform="translate(135 28) rotate(9) scale(0.68)"
        />
        <BedDrawing tone={tone} isMade transform="translate(56 12)" />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={30} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: WIDTH, height: HEIGHT },
  icon: { position: 'absolute', top: 65, alignSelf: 'center' },
});
