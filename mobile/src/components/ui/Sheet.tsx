import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTranslation } from '../../locales';
import { createStyles, radius, sheetTiming, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { SheetLayer } from './SheetLayer';
import { SheetLayout } from './SheetLayout';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Defaults to "Cancel". */
  closeLabel?: string;
  /** Pinned below the scrolling body and above the keyboard. */
  footer?: ReactNode;
  /** Asks before closing, so that typed text is not lost. */
  isDirty?: boolean;
  /** Takes the full height instead of fitting the body, for a list that a search filters. */
  isFullHeight?: boolean;
}>;

/** A bottom sheet that is open while it is mounted: `{isEditing && <Sheet … />}`. */
export function Sheet({
  onClose,
  footer,
  isDirty = false,
  isFullHeight = false,
  ...layoutProps
}: Props) {
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);

  function requestClose() {
    if (!isDirty) return onClose();
    // A tap on the backdrop lowers the sheet, which would put the question behind the keyboard.
    Keyboard.dismiss();
    setIsAskingToDiscard(true);
  }
  useBackHandler(requestClose);

  // The modal outlives this component by its closing animation. The ref is null by then, so a
  // late event cannot close a sheet that opened in the meantime.
  const handlersRef = useRef<{ onClose: () => void; requestClose: () => void }>(null);
  useEffect(() => {
    handlersRef.current = { onClose, requestClose };
    return () => {
      handlersRef.current = null;
    };
  });

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // Unmounting alone starts a close that the hiding keyboard cancels, and the modal then stays
      // mounted off screen. The close of dismiss() cannot be interrupted.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        {...UNLABELLED_PROPS}
        opacity={0.4}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={0}
        onPress={() => handlersRef.current?.requestClose()}
      />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...UNLABELLED_PROPS}
      stackBehavior="push"
      topInset={top + spacing.sm}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!isDirty}
      keyboardBlurBehavior="restore"
      animationConfigs={sheetTiming}
      containerComponent={SheetLayer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      style={{ marginHorizontal: Math.max((width - sizes.maxContentWidth) / 2, 0) }}
      onDismiss={() => handlersRef.current?.onClose()}
    >
      <SheetLayout
        {...layoutProps}
        onClose={requestClose}
        footer={
          isAskingToDiscard ? (
            <DiscardQuestion onDiscard={onClose} onKeep={() => setIsAskingToDiscard(false)} />
          ) : (
            footer
          )
        }
      />
    </BottomSheetModal>
  );
}

/** Replaces the library's background, which screen readers announce as an adjustable control. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t('common.discard.question'));
  return (
    <>
      <AppText variant="bodyStrong" align="center" role="alert">
        {t('common.discard.question')}
      </AppText>
      <ButtonRow>
        <Button variant="dangerSoft" label={t('common.discard.confirm')} onPress={onDiscard} />
        <Button label={t('common.discard.keep')} onPress={onKeep} />
      </ButtonRow>
    </>
  );
}

const FULL_HEIGHT = ['100%'];

/** Removes the library's English labels. */
const UNLABELLED_PROPS = { accessible: false, accessibilityLabel: null, accessibilityRole: null };

const useStyles = createStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
