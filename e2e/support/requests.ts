import { getData, type Schemas } from './api';
import type { Housekeeper, Manager } from './hostel';
import { uploadSamplePhoto } from './uploads';

export async function sendRoomRequest(
  housekeeper: Housekeeper,
  { message, hasPhoto = false }: { message?: string; hasPhoto?: boolean } = {},
): Promise<Schemas['RoomRequest']> {
  const photoUrl = hasPhoto ? await uploadSamplePhoto(housekeeper) : null;
  return getData(housekeeper.api.POST('/requests', { body: { message, photoUrl } }));
}

/** Approves the request with `roomId`, or rejects it. */
export async function answerRoomRequest(
  manager: Manager,
  request: Schemas['RoomRequest'],
  body: Schemas['RoomRequestApproval'] | Schemas['RoomRequestRejection'],
): Promise<void> {
  const params = { path: { request_id: request.id } };
  await ('roomId' in body
    ? manager.api.POST('/requests/{request_id}/approve', { params, body })
    : manager.api.POST('/requests/{request_id}/reject', { params, body }));
}
