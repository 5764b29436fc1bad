import { z } from 'zod';

import { nameField, useSubmit, useZodForm } from '../forms';
import { useTranslation } from '../locales';
import { Button, FormError, FormTextField, Sheet } from './ui';

const schema = z.object({ name: nameField });

type Props = {
  title: string;
  label: string;
  initialName: string;
  /** The sheet closes when this succeeds, and shows the error when it throws. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
};

/** Edits one name. */
export function NameSheet({ title, label, initialName, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name: initialName });
  const { isDirty, isSubmitting } = form.formState;
  const submit = useSubmit(form, async ({ name }) => {
    await onSave(name);
    onClose();
  });

  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
