import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '../../theme';
import { useControlFill } from './SurfaceContext';

/** Below this width the rounded fill would be too thin to see. */
const MIN_FILL_PERCENT = 3;

type Props = { value: number; total: number; height?: number };

/** Amber while in progress, green when complete. The fraction beside it is what is read aloud. */
export function ProgressBar({ value, total, height = 8 }: Props) {
  const colors = useColors();
  const trackColor = colors[useControlFill()];
  const percent = total > 0 ? Math.min((100 * value) / total, 100) : 0;

  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={height / 2} fill={trackColor} />
        {percent > 0 && (
          <Rect
            width={`${Math.max(percent, MIN_FILL_PERCENT)}%`}
            height={height}
            rx={height / 2}
            fill={percent === 100 ? colors.success : colors.progress}
          />
        )}
      </Svg>
    </View>
  );
}
