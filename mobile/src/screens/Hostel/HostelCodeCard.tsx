import { StyleSheet, View } from 'react-native';

import type { Hostel } from '../../api/types';
import { ShareButtons } from '../../components/ShareButtons';
import { AppText, Card } from '../../components/ui';
import { useTranslation } from '../../locales';

export function HostelCodeCard({ hostel: { code, name } }: { hostel: Hostel }) {
  const { t } = useTranslation();
  const spelledCode = [...code].join(' ');

  return (
    <Card>
      <View>
        <AppText variant="label" color="textSecondary">
          {t('hostel.code.title')}
        </AppText>
        <AppText
          variant="display"
          aria-label={spelledCode}
          adjustsFontSizeToFit
          numberOfLines={1}
          selectable
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('hostel.code.hint')}
        </AppText>
      </View>
      <ShareButtons
        message={t('hostel.code.message', { hostel: name, code })}
        clipboardText={code}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
