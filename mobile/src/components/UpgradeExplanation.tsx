import { Linking, StyleSheet } from 'react-native';

import { useAccount } from '../hooks/useAccount';
import { useTranslation } from '../locales';
import { sizes, spacing } from '../theme';
import {
  AppText,
  BedIllustration,
  Button,
  Card,
  Group,
  IconCircle,
  ListRow,
  ScreenScroll,
  showToast,
  type IconName,
} from './ui';

type PaidFeature = 'liveBoard' | 'maintenance';

const PAID_FEATURES: readonly PaidFeature[] = ['liveBoard', 'maintenance'];
const FEATURE_ICONS = { liveBoard: 'grid', maintenance: 'construct' } satisfies Record<
  PaidFeature,
  IconName
>;

/** Replaces the content of a paid screen on the free plan. */
export function UpgradeExplanation({ feature }: { feature: PaidFeature }) {
  const { t } = useTranslation();
  const { name, code, contactEmail } = useAccount().hostel;

  function writeToOperator() {
    const subject = encodeURIComponent(t('upgrade.mailSubject', { name, code }));
    Linking.openURL(`mailto:${contactEmail}?subject=${subject}`).catch(() =>
      showToast(t('upgrade.noMailApp', { address: contactEmail }), 'error'),
    );
  }

  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <BedIllustration icon={FEATURE_ICONS[feature]} />
      <AppText variant="heading" align="center" role="heading">
        {t(`upgrade.${feature}.title`)}
      </AppText>
      <Card style={styles.features}>
        <Group>
          {PAID_FEATURES.map((paidFeature) => (
            <ListRow
              key={paidFeature}
              leading={<IconCircle icon={`${FEATURE_ICONS[paidFeature]}-outline`} />}
              title={t(`${paidFeature}.title`)}
              subtitle={t(`upgrade.${paidFeature}.benefit`)}
            />
          ))}
        </Group>
      </Card>
      <Card>
        <AppText variant="value" color="textSecondary" align="center">
          {t('upgrade.instructions', { code })}
        </AppText>
        <AppText variant="bodyStrong" align="center" selectable>
          {contactEmail}
        </AppText>
        <Button icon="mail-outline" label={t('upgrade.action')} onPress={writeToOperator} />
      </Card>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  features: { paddingVertical: spacing.xs },
});
