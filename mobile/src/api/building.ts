import { request } from './client';
import type { Bed, Floor, Room, Schemas } from './types';

export function createFloor(name: string): Promise<Floor> {
  return request({ method: 'POST', url: '/floors', data: { name } });
}

export function renameFloor(floorId: string, name: string): Promise<Floor> {
  return request({ method: 'PATCH', url: `/floors/${floorId}`, data: { name } });
}

export function reorderFloors(floorIds: string[]): Promise<Floor[]> {
  return request({ method: 'PUT', url: '/floors/order', data: { floorIds } });
}

export function deleteFloor(floorId: string): Promise<void> {
  return request({ method: 'DELETE', url: `/floors/${floorId}` });
}

export function createRoom(data: Schemas['RoomCreate']): Promise<Room> {
  return request({ method: 'POST', url: '/rooms', data });
}

export function updateRoom(roomId: string, data: Schemas['RoomUpdate']): Promise<Room> {
  return request({ method: 'PATCH', url: `/rooms/${roomId}`, data });
}

export function deleteRoom(roomId: string): Promise<void> {
  return request({ method: 'DELETE', url: `/rooms/${roomId}` });
}

export function createBeds(roomId: string, bedLabels: string[]): Promise<Bed[]> {
  return request({ method: 'POST', url: `/rooms/${roomId}/beds`, data: { bedLabels } });
}

export function renameBed(bedId: string, label: string): Promise<Bed> {
  return request({ method: 'PUT', url: `/beds/${bedId}/label`, data: { label } });
}

export function deleteBed(bedId: string): Promise<void> {
  return request({ method: 'DELETE', url: `/beds/${bedId}` });
}
