import { useWindowDimensions, type TextProps } from 'react-native';

import { AppText } from './AppText';

const MIN_REGULAR_WIDTH = 360;

/** The title of a screen or a sheet. It is one size smaller on a narrow phone. */
export function Title(textProps: TextProps) {
  const { width } = useWindowDimensions();
  return (
    <AppText
      variant={width < MIN_REGULAR_WIDTH ? 'compactTitle' : 'title'}
      role="heading"
      {...textProps}
    />
  );
}
