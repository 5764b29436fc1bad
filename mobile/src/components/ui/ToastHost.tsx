import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { createStyles, floatingShadow, radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { ToastType } from './showToast';

const ICONS: Record<ToastType, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

function ToastMessage({ type, message }: { type: ToastType; message: string }) {
  const styles = useStyles();
  const isError = type === 'error';
  const color = isError ? 'onPrimary' : 'onInverseSurface';

  return (
    <View role="alert" style={[styles.toast, isError && styles.errorToast]}>
      <Icon name={ICONS[type]} color={color} />
      <AppText variant="value" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

function renderToast({ type, text1 }: { type: ToastType; text1: string }) {
  return <ToastMessage type={type} message={text1} />;
}

const TOAST_RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

/** Renders the toasts of `showToast`. It is mounted once, above everything else. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <ToastManager
        config={TOAST_RENDERERS}
        position="top"
        topOffset={top + sizes.statusStrip + spacing.xs}
        showProgressBar={false}
        useModal={false}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // A toast covers the header, so touches pass through it to the buttons there.
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.row,
    width: '92%',
    maxWidth: sizes.maxContentWidth,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: floatingShadow,
  },
  errorToast: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
