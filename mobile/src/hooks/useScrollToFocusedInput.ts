import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the field's label visible above the input. */
const LABEL_OFFSET = 40;

/** Once the keyboard is open, scrolls the focused input inside `contentRef` into view. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(y - LABEL_OFFSET, 0) }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
