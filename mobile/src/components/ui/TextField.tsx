import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = Omit<InputBoxProps, 'hasError' | 'secureTextEntry'> & {
  label: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
};

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error && `${label}: ${error}`);
  const message = error ?? hint;
  const characterCount = inputProps.value?.length ?? 0;

  const passwordProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="plain"
        color="textSecondary"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" aria-hidden style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
          >
            {`${characterCount}/${characterLimit}`}
          </AppText>
        )}
      </View>
      <InputBox
        aria-label={label}
        accessibilityHint={message}
        hasError={Boolean(error)}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
      {Boolean(message) && (
        <AppText
          variant="secondary"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  label: { flex: 1 },
});
