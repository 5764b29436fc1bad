import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { sizes, spacing } from '../../theme';
import { BedIllustration } from './BedIllustration';
import type { IconName } from './Icon';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const MIN_ILLUSTRATED_HEIGHT = 780;

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Adds the bed illustration with this icon, on a screen tall enough for it. */
  icon?: IconName;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
}>;

export function FormScreen({ title, subtitle, onBack, icon, footer, children }: Props) {
  const { height } = useWindowDimensions();
  const bottomOffset = useFloatingBarOffset();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToFocusedInput = useScrollToFocusedInput(scrollRef, contentRef);

  return (
    <Screen>
      {/* The keyboard covers the home indicator, so the offset cancels the footer's inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomOffset}
        style={styles.form}
      >
        <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} />
        <ScrollView
          ref={scrollRef}
          onLayout={scrollToFocusedInput}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} style={styles.content}>
            {icon && height >= MIN_ILLUSTRATED_HEIGHT && <BedIllustration icon={icon} />}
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
