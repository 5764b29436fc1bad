import { memo } from 'react';
import { View } from 'react-native';

import { BED_HEAD_LENGTH, BedLinen } from '../../components/BedLinen';
import { AppText, PressableScale, SheetTextInput } from '../../components/ui';
import { useTranslation } from '../../locales';
import { createStyles, sizes, spacing, textVariants, type Tone } from '../../theme';

/** Memoized, so that typing in one label does not redraw every bed of a large dorm. */
const Linen = memo(function Linen({ tone }: { tone: Tone }) {
  return <BedLinen shape="unmade" tone={tone} isHorizontal={false} />;
});

/** A bed that shows its label without today's state. */
export function BedLabelButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={t('building.beds.named', { label })}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Linen tone="primary" />
      <AppText variant="bedLabel" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

type InputProps = {
  label: string;
  accessibilityLabel: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
};

/** A bed whose label is edited in place. It must be inside a sheet. */
export function BedLabelInput({ label, accessibilityLabel, hasError, onChangeText }: InputProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Linen tone={hasError ? 'danger' : 'primary'} />
      <SheetTextInput
        aria-label={accessibilityLabel}
        value={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={onChangeText}
        style={[styles.input, hasError && styles.invalidInput]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: BED_HEAD_LENGTH + sizes.control,
    paddingTop: BED_HEAD_LENGTH,
    paddingHorizontal: spacing.xxs,
  },
  input: {
    ...textVariants.bedLabel,
    position: 'relative',
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
  invalidInput: { color: colors.danger, textDecorationLine: 'underline' },
}));
