import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
