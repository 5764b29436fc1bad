import {
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, TextInput, View } from 'react-native';

type ModalProps = PropsWithChildren<{
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  footerComponent?: (props: object) => ReactNode;
}>;

export const dismissModal = jest.fn();

/** Renders in place once presented. The real modal waits for native layout events. */
export function BottomSheetModal({ ref, footerComponent, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: dismissModal }));

  if (!isPresented) return null;
  return (
    <View testID="sheet">
      {children}
      {footerComponent?.({})}
    </View>
  );
}

export const BottomSheetBackdrop = View;
export const BottomSheetFooter = View;
export const BottomSheetModalProvider = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
