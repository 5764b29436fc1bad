import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '../../api/limits';
import type { Ticket } from '../../api/tickets';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  SegmentedControl,
  Sheet,
} from '../../components/ui';
import { describeLocation } from '../../domain/describeBeds';
import { describeNote } from '../../domain/describeNote';
import { textField, useSubmit, useZodForm } from '../../forms';
import { useUpdateTicket } from '../../hooks/useTickets';
import { useTranslation } from '../../locales';
import { TICKET_STATUSES } from './ticketStatus';

const ticketSchema = z.object({
  status: z.enum(TICKET_STATUSES),
  description: textField,
});

export function EditTicketSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutateAsync: updateTicket } = useUpdateTicket(ticket.id);
  const form = useZodForm(ticketSchema, {
    status: ticket.status,
    description: ticket.description ?? '',
  });
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const options = TICKET_STATUSES.map((value) => ({
    value,
    label: t(`maintenance.statuses.${value}`),
  }));

  // Only edited fields are sent, so that another manager's change to the other field survives.
  const submit = useSubmit(form, async ({ status, description }) => {
    if (isDirty) {
      await updateTicket({
        ...(dirtyFields.status && { status }),
        ...(dirtyFields.description && { description: description || null }),
      });
    }
    onClose();
  });

  return (
    <Sheet
      title={t('maintenance.edit.title')}
      subtitle={describeLocation(t, ticket.roomName, ticket.note.bedLabel)}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <AppText>{describeNote(t, ticket.note)}</AppText>
      <Controller
        control={form.control}
        name="status"
        render={({ field }) => (
          <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('maintenance.edit.description')}
        placeholder={t('maintenance.edit.placeholder')}
        characterLimit={limits.textLength}
        multiline
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
