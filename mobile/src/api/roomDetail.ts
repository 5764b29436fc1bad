import { request } from './client';
import type { Schemas } from './types';

export type RoomDetail = Schemas['RoomDetail'];
export type Note = Schemas['Note'];
export type ExtraTime = Schemas['ExtraTime'];

export function fetchRoomDetail(roomId: string): Promise<RoomDetail> {
  return request({ method: 'GET', url: `/rooms/${roomId}` });
}
