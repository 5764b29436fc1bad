import type { TicketStatus } from '../../api/tickets';
import type { IconName } from '../../components/ui';

export const TICKET_STATUSES: readonly TicketStatus[] = ['open', 'inProgress', 'fixed'];

/** What the button of a ticket does in each status. */
export const TICKET_ACTIONS = {
  open: { nextStatus: 'inProgress', icon: 'hammer-outline', variant: 'filled' },
  inProgress: { nextStatus: 'fixed', icon: 'checkmark', variant: 'filled' },
  fixed: { nextStatus: 'open', icon: 'refresh', variant: 'soft' },
} as const satisfies Record<
  TicketStatus,
  { nextStatus: TicketStatus; icon: IconName; variant: string }
>;
