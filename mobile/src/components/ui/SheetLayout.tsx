import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFloatingBarOffset } from '../../hooks/useBottomSpace';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { useTranslation } from '../../locales';
import { createStyles, radius, sizes, spacing, TOUCH_SLOP } from '../../theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import { IsInSheetContext } from './SheetContext';
import { SurfaceContext } from './SurfaceContext';
import { Title } from './Title';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  closeLabel?: string;
  footer?: ReactNode;
  onClose: () => void;
}>;

/**
 * The inside of a Sheet. The sheet takes its height from the scroll content, so the header and the
 * footer overlay the scroll view, whose content is padded by their measured heights.
 */
export function SheetLayout({ title, subtitle, closeLabel, footer, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomOffset = useFloatingBarOffset();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollToFocusedInput = useScrollToFocusedInput(scrollRef, contentRef);
  const closeText = closeLabel ?? t('common.cancel');

  return (
    <IsInSheetContext value>
      <SurfaceContext value="surface">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          onLayout={scrollToFocusedInput}
          onFocus={scrollToFocusedInput}
          style={styles.sheet}
        >
          <View
            style={styles.header}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <Title numberOfLines={3} style={styles.title}>
                {title}
              </Title>
              <PressableScale
                aria-label={closeText}
                hitSlop={TOUCH_SLOP}
                onPress={() => onClose()}
                style={styles.close}
              >
                <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
                  {closeText}
                </AppText>
              </PressableScale>
            </View>
            {Boolean(subtitle) && (
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={3}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              style={{
                paddingTop: headerHeight,
                paddingBottom: footer ? footerHeight : bottomOffset,
              }}
            >
              <View ref={contentRef} style={styles.content}>
                {children}
              </View>
            </View>
          </BottomSheetScrollView>
          {footer && (
            <View
              style={[styles.footer, { paddingBottom: bottomOffset }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          )}
        </View>
      </SurfaceContext>
    </IsInSheetContext>
  );
}

const useStyles = createStyles((colors) => {
  const overlay = {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.surface,
  } as const;

  return {
    sheet: {
      flex: 1,
      overflow: 'hidden',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
    },
    header: { ...overlay, top: 0, paddingBottom: spacing.xs },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginTop: spacing.xs,
      marginBottom: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    title: { flex: 1, alignSelf: 'center' },
    close: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      marginVertical: -spacing.xxs,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxs },
    footer: { ...overlay, bottom: 0, gap: spacing.xs, paddingTop: spacing.sm },
  };
});
