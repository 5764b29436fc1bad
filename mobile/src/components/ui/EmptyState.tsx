import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { BedIllustration } from './BedIllustration';
import { Button } from './Button';
import type { IconName } from './Icon';

type Props = {
  title: string;
  message?: string;
  /** Drawn on the bed. */
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName };
};

export function EmptyState({ title, message, icon = 'sparkles', tone, action }: Props) {
  return (
    <View style={styles.container}>
      <BedIllustration icon={icon} tone={tone} />
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      {message && (
        <AppText variant="value" color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
