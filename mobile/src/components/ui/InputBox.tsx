import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, radius, sizes, spacing, textVariants, useColors } from '../../theme';
import { IsInSheetContext } from './SheetContext';
import { SheetTextInput } from './SheetTextInput';
import { useControlFill } from './SurfaceContext';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The filled box and the text input that TextField and SearchField share. */
export function InputBox({
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = colors[useControlFill()];
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor },
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {leading && <View style={styles.leading}>{leading}</View>}
      <Input
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  leading: { marginLeft: spacing.sm, marginRight: -spacing.xxs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.md - BORDER_WIDTH,
    paddingVertical: spacing.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 180, textAlignVertical: 'top' },
}));
