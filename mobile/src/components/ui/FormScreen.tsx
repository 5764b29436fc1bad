import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { sizes, spacing } from '../../theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
}>;

export function FormScreen({ title, subtitle, onBack, footer, children }: Props) {
  const bottomOffset = useFloatingBarOffset();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollRef, contentRef);

  return (
    <Screen>
      {/* The keyboard covers the home indicator, so the offset cancels the footer's inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomOffset}
        style={styles.form}
      >
        <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} />
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottomOffset }]}>{footer}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
