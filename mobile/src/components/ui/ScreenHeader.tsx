import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../locales';
import { spacing, textVariants } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Title } from './Title';

type Props = {
  title: string;
  subtitle?: string;
  /** Adds the back button of a pushed screen. */
  onBack?: () => void;
  /** Round buttons at the end of the header. */
  actions?: ReactNode;
};

export function ScreenHeader({ title, subtitle, onBack, actions }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.text}>
        <Title numberOfLines={2}>{title}</Title>
        {Boolean(subtitle) && (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    justifyContent: 'center',
    // The buttons and the content stay in position when a subtitle appears.
    minHeight: textVariants.title.lineHeight + textVariants.secondary.lineHeight,
    paddingLeft: spacing.xxs,
  },
});
