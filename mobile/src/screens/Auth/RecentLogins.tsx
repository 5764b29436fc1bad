import { ScrollView, View } from 'react-native';

import { AppText, Avatar, IconButton, PressableScale, Tag } from '../../components/ui';
import { joinFacts } from '../../domain/text';
import { useRecentLogins, type RecentLoginWithCount } from '../../hooks/useRecentLogins';
import { useTranslation } from '../../locales';
import { removeRecentLogin, type RecentLogin } from '../../stores/deviceStore';
import { createStyles, radius, spacing } from '../../theme';

type Props = {
  /** The values in the form, which decide the selected tile. */
  code: string;
  username: string;
  onSelect: (login: RecentLogin) => void;
};

/** The people who signed in on this phone before, as tiles that fill in the form. */
export function RecentLogins({ code, username, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const logins = useRecentLogins();
  if (logins.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading">
        {t('auth.recent.title')}
      </AppText>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}
      >
        {logins.map((login) => (
          <LoginTile
            key={login.userId}
            login={login}
            isSelected={login.hostelCode === code && login.username === username}
            onSelect={() => onSelect(login)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

type TileProps = { login: RecentLoginWithCount; isSelected: boolean; onSelect: () => void };

function LoginTile({ login, isSelected, onSelect }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId, displayName, username, waitingWriteCount } = login;
  const waitingText =
    waitingWriteCount > 0 && t('auth.recent.waiting', { count: waitingWriteCount });

  return (
    <View>
      <PressableScale
        role="radio"
        aria-label={joinFacts(displayName, username, waitingText)}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Avatar name={displayName} />
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {username}
          </AppText>
        </View>
        {waitingText && <Tag tone="warning" icon="cloud-offline" label={waitingText} />}
      </PressableScale>
      <View style={styles.remove}>
        <IconButton
          variant="plain"
          color="textSecondary"
          icon="close"
          label={t('auth.recent.remove', { name: displayName })}
          onPress={() => removeRecentLogin(userId)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { gap: 6 },
  scroll: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    minWidth: 164,
    maxWidth: 220,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  names: { maxWidth: 136 },
  selectedTile: { borderColor: colors.primary },
  remove: { position: 'absolute', top: 2, right: 2 },
}));
