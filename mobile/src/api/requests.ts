import { request } from './client';
import type { Schemas } from './types';

export type RoomRequest = Schemas['RoomRequest'];
export type RoomRequestList = Schemas['RoomRequestList'];

export function fetchRequests(): Promise<RoomRequestList> {
  return request({ method: 'GET', url: '/requests' });
}

export function approveRequest(
  requestId: string,
  data: Schemas['RoomRequestApproval'],
): Promise<RoomRequest> {
  return request({ method: 'POST', url: `/requests/${requestId}/approve`, data });
}

export function rejectRequest(
  requestId: string,
  data: Schemas['RoomRequestRejection'],
): Promise<RoomRequest> {
  return request({ method: 'POST', url: `/requests/${requestId}/reject`, data });
}
