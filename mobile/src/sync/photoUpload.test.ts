import { signOut } from '../stores/sessionActions';
import { addExtraTime, addNote, addRoomRequest, writeBeds } from '../stores/writeActions';
import {
  removeWrite,
  retryUpload,
  sendWithoutPhoto,
  useWriteQueueStore,
} from '../stores/writeQueueStore';
import { errorReply } from '../testing/stubApi';
import type { Fault } from '../testing/sync/ModelServer';
import { advanceTime, MINUTE_MS, SimulatedPhone } from '../testing/sync/SimulatedPhone';

jest.mock('socket.io-client');

const UPLOAD = 'POST /media';
const PHOTO_URL = '/media/upload-1';
const UNAVAILABLE = errorReply(503, 'service_unavailable');

let phone: SimulatedPhone;
let removePhoto: jest.SpyInstance;

beforeEach(async () => {
  phone = await SimulatedPhone.install();
  removePhoto = jest.spyOn(phone.services.photoStore, 'remove');
  Object.assign(phone.server.routes, {
    [UPLOAD]: () => ({ url: PHOTO_URL }),
    'POST /notes': () => ({}),
    'POST /extra-time': () => ({}),
    'POST /requests': () => ({}),
  });
});
afterEach(() => phone.uninstall());

function getBodies(route: string): unknown[] {
  return phone.server.getRequests(route).map((request) => request.body);
}

async function sendRequestWithPhoto(...uploadFaults: Fault[]): Promise<string> {
  phone.server.addFaults(UPLOAD, ...uploadFaults);
  addRoomRequest({ message: 'Dorm 3 is free' }, 'photo-1');
  const writeId = phone.getWrites()[0]!.id;
  await advanceTime(MINUTE_MS);
  return writeId;
}

describe('notes and extra time', () => {
  it('replay after an offline restart with the stamp of when they were written', async () => {
    await phone.setOnline(false);
    addNote({ roomId: 'room-1', text: 'Tap drips' });
    addExtraTime({ roomId: 'room-1', minutes: 15 });
    const [noteStamp, extraTimeStamp] = phone
      .getWrites()
      .map(({ id, occurredAt }) => ({ idempotencyKey: id, boardDate: '2027-01-10', occurredAt }));
    await advanceTime(MINUTE_MS);
    await phone.restart();
    await phone.setOnline(true);

    expect(getBodies('POST /notes').at(-1)).toEqual({
      roomId: 'room-1',
      text: 'Tap drips',
      ...noteStamp,
    });
    expect(getBodies('POST /extra-time')).toEqual([
      { roomId: 'room-1', minutes: 15, ...extraTimeStamp },
    ]);
    expect(phone.getWrites()).toEqual([]);
  });

  it('keep their text when the server refuses them', async () => {
    phone.server.addFaults('POST /notes', errorReply(403, 'forbidden'));
    addNote({ roomId: 'room-1', text: 'Tap drips' });
    await advanceTime();
    expect(phone.getWrites()).toMatchObject([
      { status: 'rejected', roomName: 'Dorm 1', body: { text: 'Tap drips' } },
    ]);
  });
});

describe('a photo', () => {
  it('is uploaded before its write, which carries the URL', async () => {
    await sendRequestWithPhoto();
    expect(getBodies('POST /requests')).toMatchObject([{ photoUrl: PHOTO_URL }]);
  });

  it('is kept until its write is acknowledged', async () => {
    phone.server.addFaults('POST /requests', 'lostResponse');
    addRoomRequest({}, 'photo-1');
    await advanceTime();
    expect(removePhoto).not.toHaveBeenCalled();
    await advanceTime(MINUTE_MS);
    expect(removePhoto).toHaveBeenCalledWith('photo-1');
  });

  it('is not uploaded again when its write is retried after a restart', async () => {
    phone.server.addFaults('POST /requests', 'timeout');
    addRoomRequest({}, 'photo-1');
    await advanceTime();
    await phone.restart();
    expect(getBodies(UPLOAD)).toHaveLength(1);
    expect(phone.getWrites()).toEqual([]);
  });

  it('is kept through a sign-out', async () => {
    await phone.setOnline(false);
    await sendRequestWithPhoto();
    await signOut();
    await advanceTime();
    expect(removePhoto).not.toHaveBeenCalled();
  });

  it('reports its progress', async () => {
    addRoomRequest({}, 'photo-1');
    await advanceTime(1);
    const progressEvent = { progress: 0.4, loaded: 4, bytes: 4, lengthComputable: true };
    phone.server.getRequests(UPLOAD)[0]?.config.onUploadProgress?.(progressEvent);
    expect(useWriteQueueStore.getState().upload?.fraction).toBe(0.4);
  });

  it('never holds up a bed write', async () => {
    phone.server.addFaults(UPLOAD, 'timeout');
    addNote({ roomId: 'room-1', text: 'Stain' }, 'photo-1');
    writeBeds(['bed-1'], { cleanStatus: 'clean' });
    await advanceTime();
    expect(phone.server.hostel.getBed('bed-1').cleanStatus).toBe('clean');
  });

  it('can succeed on its third retry', async () => {
    await sendRequestWithPhoto(UNAVAILABLE, UNAVAILABLE, UNAVAILABLE);
    expect(getBodies('POST /requests')).toHaveLength(1);
  });

  it('uses no retry while the connection is down, however often it drops', async () => {
    await phone.setOnline(false);
    addRoomRequest({}, 'photo-1');
    for (let dropCount = 0; dropCount < 5; dropCount += 1) {
      phone.server.addFaults(UPLOAD, 'timeout');
      await phone.setOnline(true);
      await phone.setOnline(false);
      await advanceTime(2 * MINUTE_MS);
    }
    expect(phone.getWrites()).toMatchObject([{ status: 'queued', photo: { failureCount: 0 } }]);
  });

  it.each<[string, Fault[]]>([
    ['three retries that the server fails', Array(4).fill(UNAVAILABLE)],
    ['three retries that break off while the API answers', Array(4).fill('lostRequest')],
    ['one refusal', [errorReply(422, 'invalid_image')]],
  ])('leaves a draft after %s', async (_name, faults) => {
    await sendRequestWithPhoto(...faults);
    expect(getBodies(UPLOAD)).toHaveLength(faults.length);
    expect(phone.getWrites()).toMatchObject([{ status: 'draft' }]);
    expect(phone.getNotices()).toEqual([{ kind: 'uploadFailed' }]);
  });

  it('leaves a draft when the server has deleted its upload', async () => {
    phone.server.addFaults('POST /requests', errorReply(404, 'not_found', { field: 'photoUrl' }));
    await sendRequestWithPhoto();
    expect(phone.getWrites()).toMatchObject([{ status: 'draft' }]);
  });

  it('leaves a draft when its file is gone', async () => {
    jest.spyOn(phone.services.photoStore, 'appendToForm').mockRejectedValue(new Error('No file'));
    await sendRequestWithPhoto();
    expect(phone.getWrites()).toMatchObject([{ status: 'draft' }]);
  });
});

describe('a draft', () => {
  let writeId: string;
  beforeEach(async () => {
    writeId = await sendRequestWithPhoto(...Array(4).fill(UNAVAILABLE));
    await phone.restart();
  });

  it('survives a restart without being sent', () => {
    expect(phone.getWrites()).toMatchObject([
      { status: 'draft', body: { message: 'Dorm 3 is free' } },
    ]);
    expect(getBodies('POST /requests')).toEqual([]);
  });

  it('gets new retries when the user retries', async () => {
    phone.server.addFaults(UPLOAD, UNAVAILABLE);
    retryUpload(writeId);
    await advanceTime(MINUTE_MS);
    expect(getBodies('POST /requests')).toMatchObject([{ photoUrl: PHOTO_URL }]);
  });

  it('can be sent without its photo', async () => {
    sendWithoutPhoto(writeId);
    await advanceTime();
    expect(getBodies('POST /requests')).toMatchObject([{ message: 'Dorm 3 is free' }]);
    expect(getBodies('POST /requests')[0]).not.toHaveProperty('photoUrl');
  });

  it('deletes its file when discarded', async () => {
    removeWrite(writeId);
    await advanceTime();
    expect(removePhoto).toHaveBeenCalledWith('photo-1');
  });
});
