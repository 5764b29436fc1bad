import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/types';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  SegmentedControl,
  Sheet,
} from '../../components/ui';
import { EMAIL_PROPS, NEXT_FIELD_PROPS } from '../../forms';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import type { Handover } from './HandoverSheet';
import { TemporaryPasswordField } from './TemporaryPasswordField';
import { useNewMemberForm } from './useNewMemberForm';

const ROLES = ['housekeeper', 'manager'] as const;

type Props = {
  users: readonly User[];
  onCreated: (handover: Handover) => void;
  onClose: () => void;
};

export function NewMemberSheet({ users, onCreated, onClose }: Props) {
  const { t } = useTranslation();
  const { form, role, submit } = useNewMemberForm(users, onCreated);
  const { isDirty, isSubmitting } = form.formState;
  const loginField =
    role === 'manager'
      ? ({ ...EMAIL_PROPS, name: 'email', label: t('auth.email') } as const)
      : ({ name: 'username', label: t('auth.housekeeper.username') } as const);

  return (
    <Sheet
      title={t('team.add.title')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={t('team.add.submit')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <View style={styles.roleField}>
        <SegmentedControl
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
          value={role}
          onChange={(value) => form.setValue('role', value)}
        />
        <AppText variant="secondary" color="textSecondary" align="center">
          {t(`team.add.roleHints.${role}`)}
        </AppText>
      </View>
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="displayName"
        label={t('team.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus(loginField.name)}
      />
      <FormTextField
        key={loginField.name}
        {...loginField}
        control={form.control}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <TemporaryPasswordField control={form.control} name="temporaryPassword" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  roleField: { gap: spacing.xs },
});
