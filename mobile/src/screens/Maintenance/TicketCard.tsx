import { StyleSheet, View } from 'react-native';

import type { Ticket } from '../../api/tickets';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { AppText, Button, Card, IconButton, Notice, showToast } from '../../components/ui';
import { describeLocation } from '../../domain/describeBeds';
import { describeNote } from '../../domain/describeNote';
import { useUpdateTicket } from '../../hooks/useTickets';
import { translateError, useTranslation } from '../../locales';
import { getServerTime } from '../../stores/clock';
import { spacing } from '../../theme';
import { TICKET_ACTIONS } from './ticketStatus';

type Props = { ticket: Ticket; onEdit: (ticket: Ticket) => void };

export function TicketCard({ ticket, onEdit }: Props) {
  const { t, formatAge } = useTranslation();
  const { mutateAsync: updateTicket, isPending } = useUpdateTicket(ticket.id);
  const { note, status, description } = ticket;
  const { nextStatus, icon, variant } = TICKET_ACTIONS[status];
  const location = describeLocation(t, ticket.roomName, note.bedLabel);
  const actionLabel = t(`maintenance.actions.${status}`);

  async function advanceTicket() {
    try {
      await updateTicket({ status: nextStatus });
      showToast(t(`maintenance.moved.${nextStatus}`, { location }), 'success');
    } catch (error) {
      showToast(translateError(t, error), 'error');
    }
  }

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {location}
          </AppText>
          <AppText>{describeNote(t, note)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {note.author.displayName}, {formatAge(note.occurredAt, getServerTime())}
          </AppText>
        </View>
        {note.photoUrl && (
          <PhotoThumbnail url={note.photoUrl} label={t('maintenance.photo', { location })} />
        )}
      </View>
      {description && <Notice icon="chatbubble-ellipses-outline" message={description} />}
      <View style={styles.actions}>
        <IconButton
          icon="create-outline"
          color="primary"
          label={`${t('common.edit')}, ${location}`}
          onPress={() => onEdit(ticket)}
        />
        <Button
          size="small"
          variant={variant}
          icon={icon}
          label={actionLabel}
          accessibilityLabel={`${actionLabel}, ${location}`}
          isLoading={isPending}
          onPress={advanceTicket}
          style={styles.mainAction}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mainAction: { flex: 1 },
});
