import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { IconButton, TextField } from '../../components/ui';
import { generateTemporaryPassword } from '../../domain/temporaryPassword';
import { useTranslation } from '../../locales';

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
};

/** Shows the password in plain text and without autofill, because it is someone else's. */
export function TemporaryPasswordField<Input extends FieldValues, Output>({
  control,
  name,
}: Props<Input, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      label={t('team.fields.password')}
      hint={t('team.fields.passwordHint')}
      error={error?.message}
      value={value}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChange}
      trailing={
        <IconButton
          variant="plain"
          color="primary"
          icon="refresh"
          label={t('team.fields.newPassword')}
          onPress={() => onChange(generateTemporaryPassword())}
        />
      }
    />
  );
}
