import { request } from './client';
import type { Schemas } from './types';

export type Ticket = Schemas['Ticket'];
export type TicketStatus = Ticket['status'];

export function fetchTickets(status: TicketStatus, page: number): Promise<Schemas['TicketPage']> {
  return request({ method: 'GET', url: '/maintenance-tickets', params: { status, page } });
}

export function updateTicket(ticketId: string, data: Schemas['TicketUpdate']): Promise<Ticket> {
  return request({ method: 'PATCH', url: `/maintenance-tickets/${ticketId}`, data });
}
