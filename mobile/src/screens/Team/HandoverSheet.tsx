import { View } from 'react-native';

import type { Hostel, User } from '../../api/types';
import { ShareButtons } from '../../components/ShareButtons';
import { AppText, Button, Group, Sheet } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { createTranslate, useTranslation, type Translate } from '../../locales';
import { createStyles, radius, spacing } from '../../theme';
import { getLogin } from './login';

/** A longer value would wrap in the title variant on a small phone. */
const MAX_TITLE_LENGTH = 14;

/** A login with its temporary password, which the server never returns. */
export type Handover = { user: User; password: string };

/** Returns what the user must type, under the labels of their sign-in form. */
function getSignInFields(t: Translate, hostel: Hostel, { user, password }: Handover) {
  const passwordField = { label: t('team.fields.password'), value: password };
  if (user.role === 'manager') {
    return [{ label: t('auth.email'), value: getLogin(user) }, passwordField];
  }
  return [
    { label: t('auth.housekeeper.code'), value: hostel.code },
    { label: t('auth.housekeeper.username'), value: getLogin(user) },
    passwordField,
  ];
}

/** Writes the message in the language of its recipient. */
function createMessage(hostel: Hostel, handover: Handover): string {
  const { user } = handover;
  const t = createTranslate(user.language ?? hostel.defaultLanguage);
  return [
    t('team.handover.greeting', { name: user.displayName, hostel: hostel.name }),
    t('team.handover.instructions', { choice: t(`auth.welcome.${user.role}`) }),
    '',
    ...getSignInFields(t, hostel, handover).map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
}

type Props = Handover & { onAddAnother?: () => void; onClose: () => void };

export function HandoverSheet({ onAddAnother, onClose, ...handover }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hostel } = useAccount();

  return (
    <Sheet
      title={t('team.handover.title', { name: handover.user.displayName })}
      subtitle={t('team.handover.hint')}
      closeLabel={t('common.done')}
      onClose={onClose}
      footer={
        <>
          <ShareButtons message={createMessage(hostel, handover)} />
          {onAddAnother && (
            <Button
              variant="plain"
              size="small"
              label={t('team.handover.addAnother')}
              onPress={onAddAnother}
            />
          )}
        </>
      }
    >
      <View style={styles.slip}>
        <Group>
          {getSignInFields(t, hostel, handover).map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}, ${value}`}
              style={styles.field}
            >
              <AppText variant="secondary" color="textSecondary">
                {label}
              </AppText>
              <AppText variant={value.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} selectable>
                {value}
              </AppText>
            </View>
          ))}
        </Group>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  slip: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  field: { paddingVertical: spacing.sm },
}));
