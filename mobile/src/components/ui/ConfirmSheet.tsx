import { useState, type PropsWithChildren } from 'react';

import { translateError, useTranslation } from '../../locales';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';

type Props = PropsWithChildren<{
  title: string;
  /** Names what is lost or changed. */
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'filled';
  /** The sheet closes when this succeeds, and shows the error when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
}>;

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleConfirm() {
    setIsConfirming(true);
    setErrorMessage(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(translateError(t, error));
    }
    setIsConfirming(false);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          variant={variant}
          label={confirmLabel}
          isLoading={isConfirming}
          onPress={handleConfirm}
        />
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ErrorNotice message={errorMessage} />
    </Sheet>
  );
}
