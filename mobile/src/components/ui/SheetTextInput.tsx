import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { startTransition, useOptimistic, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

// BottomSheetTextInput forwards its ref to a TextInput, but declares the gesture handler's type.
const Input = BottomSheetTextInput as unknown as typeof TextInput;

/**
 * The text input for use inside a sheet. State held above `<Sheet>` crosses the portal one commit
 * late, and a native input that renders with a stale `value` reverts the keystroke and moves the
 * cursor. The typed text therefore stands in for `value` during that commit.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }) {
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  function handleChangeText(text: string) {
    startTransition(() => setDisplayedValue(text));
    onChangeText?.(text);
  }

  return <Input {...inputProps} value={displayedValue} onChangeText={handleChangeText} />;
}
