import { request } from './client';
import type { BedWriteResult, Schemas } from './types';

/** The fields that make a write safe to send late and more than once. */
export type WriteStamp = Pick<Schemas['BedsWrite'], 'idempotencyKey' | 'boardDate' | 'occurredAt'>;

type TypedFields<Body> = Omit<Body, keyof WriteStamp | 'photoUrl'>;

export type NoteInput = TypedFields<Schemas['NoteCreate']>;
export type ExtraTimeInput = TypedFields<Schemas['ExtraTimeCreate']>;
export type RoomRequestInput = TypedFields<Schemas['RoomRequestCreate']>;

export function updateBeds(data: Schemas['BedsWrite']): Promise<BedWriteResult> {
  return request({ method: 'PATCH', url: '/beds', data });
}

export function createNote(data: Schemas['NoteCreate']): Promise<void> {
  return request({ method: 'POST', url: '/notes', data });
}

export function createExtraTime(data: Schemas['ExtraTimeCreate']): Promise<void> {
  return request({ method: 'POST', url: '/extra-time', data });
}

export function createRoomRequest(data: Schemas['RoomRequestCreate']): Promise<void> {
  return request({ method: 'POST', url: '/requests', data });
}
