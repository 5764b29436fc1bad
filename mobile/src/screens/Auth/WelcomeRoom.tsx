import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getColumnCount } from '../../components/BedGrid';
import { BedTile } from '../../components/BedTile';
import { RoomCard } from '../../components/RoomCard';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';

const BEDS = [
  { label: 'A1', state: 'toClean' },
  { label: 'A2', state: 'toClean' },
  { label: 'B1', state: 'earlyCheckin' },
  { label: 'B2', state: 'stayOver' },
] as const;

/** The illustration of Welcome: one row of beds, which a tap makes as it does in the app. */
export function WelcomeRoom() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [cleanLabels, setCleanLabels] = useState(['A1', 'A2']);
  const beds = BEDS.slice(0, getColumnCount(width, fontScale, []));
  const bedsToClean = beds.filter((bed) => bed.state !== 'stayOver');

  function toggleBed(label: string) {
    const otherLabels = cleanLabels.filter((cleanLabel) => cleanLabel !== label);
    setCleanLabels(cleanLabels.includes(label) ? otherLabels : [...otherLabels, label]);
  }

  return (
    <RoomCard
      name={t('auth.welcome.roomName')}
      cleanCount={bedsToClean.filter((bed) => cleanLabels.includes(bed.label)).length}
      totalCount={bedsToClean.length}
    >
      <View style={styles.row}>
        {beds.map((bed) => (
          <View key={bed.label} style={styles.cell}>
            <BedTile
              bed={{
                ...bed,
                id: bed.label,
                cleanStatus: cleanLabels.includes(bed.label) ? 'clean' : 'pending',
              }}
              onPress={bed.state === 'stayOver' ? undefined : toggleBed}
            />
          </View>
        ))}
      </View>
    </RoomCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
