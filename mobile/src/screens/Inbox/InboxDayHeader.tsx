import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/ui';
import { capitalize, useTranslation } from '../../locales';
import { getServerTime } from '../../stores/clock';
import { spacing } from '../../theme';

export function InboxDayHeader({ date, trailing }: { date: string; trailing: ReactNode }) {
  const { t, formatDay, formatPattern } = useTranslation();
  const today = formatPattern(getServerTime(), 'yyyy-MM-dd');
  const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  const title = [t('inbox.today'), t('inbox.yesterday')][ageInDays] ?? capitalize(formatDay(date));

  return (
    <View style={styles.header}>
      <SectionHeader title={title.charAt(0).toUpperCase() + title.slice(1)} trailing={trailing} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
