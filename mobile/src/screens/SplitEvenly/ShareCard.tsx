import { StyleSheet, View } from 'react-native';

import type { Person } from '../../api/types';
import {
  AppText,
  Avatar,
  Card,
  Chip,
  ChoiceRow,
  Skeleton,
  SkeletonBlock,
} from '../../components/ui';
import { getBeds, type BedGroup } from '../../domain/bedGroups';
import type { PersonShare } from '../../domain/split';
import { useTranslation } from '../../locales';
import { radius, sizes, spacing } from '../../theme';
import { describeShare } from './shareText';

type Props = {
  person: Person;
  /** Undefined for someone who is not on shift. */
  share: PersonShare | undefined;
  isLoading: boolean;
  onToggle: () => void;
  onPressRoom: (group: BedGroup) => void;
};

/** One housekeeper: whether they are on shift, and the rooms that the split gives them. */
export function ShareCard({ person, share, isLoading, onToggle, onPressRoom }: Props) {
  const { t } = useTranslation();
  const heldCount = share ? getBeds(share.allGroups).length - getBeds(share.newGroups).length : 0;
  const shareText = share && !isLoading ? describeShare(t, share) : undefined;

  return (
    <Card style={styles.card} testID={`share-${person.displayName}`}>
      <ChoiceRow
        role="checkbox"
        title={person.displayName}
        subtitle={share ? shareText : t('assign.split.offShift')}
        titleColor={share ? 'text' : 'textSecondary'}
        leading={
          <Avatar
            name={person.displayName}
            backgroundColor={share ? undefined : 'surfaceVariant'}
          />
        }
        isChecked={share !== undefined}
        onPress={onToggle}
      />
      {share && isLoading && (
        <Skeleton>
          <View style={styles.rooms}>
            <SkeletonBlock width="35%" height={sizes.chip} radius={radius.pill} />
            <SkeletonBlock width="35%" height={sizes.chip} radius={radius.pill} />
          </View>
        </Skeleton>
      )}
      {share && !isLoading && share.allGroups.length > 0 && (
        <View style={styles.rooms}>
          {share.newGroups.map((group) => (
            <Chip
              key={group.room.id}
              label={`${group.room.name}: ${t('common.bedCount', { count: group.beds.length })}`}
              onPress={() => onPressRoom(group)}
            />
          ))}
          {heldCount > 0 && (
            <AppText variant="secondary" color="textSecondary">
              {t('assign.split.held', { count: heldCount })}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  rooms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
