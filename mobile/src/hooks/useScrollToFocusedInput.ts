import { useCallback, useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

/** Keeps the field's label visible above the input. */
const LABEL_OFFSET = 40;

/**
 * Scrolls the focused input inside `contentRef` into view when the keyboard opens. Returns the
 * scroll function, for a layout change that can hide the input again.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): () => void {
  const scrollToFocusedInput = useCallback(() => {
    if (!contentRef.current || !Keyboard.isVisible()) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - LABEL_OFFSET, 0) }),
    );
  }, [scrollRef, contentRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return scrollToFocusedInput;
}
