import type {
  Account,
  Assignment,
  Bed,
  BedChange,
  Board,
  Floor,
  Hostel,
  Person,
  Role,
  Room,
  Session,
  User,
} from '../api/types';
import type { PendingWrite, WriteContent } from '../domain/pendingWrite';

export function buildFloor(overrides: Partial<Floor> = {}): Floor {
  return { id: 'floor-1', name: 'Ground floor', level: 0, ...overrides };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: 'room-1',
    floorId: 'floor-1',
    name: 'Dorm 1',
    type: 'dorm',
    sortIndex: 0,
    ...overrides,
  };
}

export function buildBed(overrides: Partial<Bed> = {}): Bed {
  return {
    id: 'bed-1',
    roomId: 'room-1',
    label: 'A1',
    state: 'toClean',
    cleanStatus: 'pending',
    isUnused: false,
    cleanedAt: null,
    cleanedById: null,
    writtenAt: null,
    wasDirtyYesterday: false,
    stayOverNights: 0,
    revision: 1,
    ...overrides,
  };
}

/** Returns beds of the default room, with ids `bed-<label>`. */
export function buildBeds(bedsByLabel: Record<string, Partial<Bed>>): Bed[] {
  return Object.entries(bedsByLabel).map(([label, overrides]) =>
    buildBed({ id: `bed-${label}`, label, ...overrides }),
  );
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: 'housekeeper-1',
    role: 'housekeeper',
    displayName: 'Maria',
    active: true,
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: 'assignment-1',
    roomId: 'room-1',
    housekeeperId: 'housekeeper-1',
    instructions: null,
    bedIds: [],
    ...overrides,
  };
}

const MANAGER = buildPerson({ id: 'manager-1', role: 'manager', displayName: 'Elena' });

/** One floor with one unassigned dorm of four beds. Its day never ends unless `endsAt` is given. */
export function buildBoard(overrides: Partial<Board> = {}): Board {
  return {
    date: '2027-01-10',
    endsAt: '2100-01-01T00:00:00Z',
    revision: 1,
    floors: [buildFloor()],
    rooms: [buildRoom()],
    beds: ['A1', 'A2', 'B1', 'B2'].map((label, index) =>
      buildBed({ id: `bed-${index + 1}`, label }),
    ),
    assignments: [],
    people: [MANAGER, buildPerson()],
    roomActivity: [],
    ...overrides,
  };
}

/** Dorms of six beds, twenty to a floor, all assigned to the default housekeeper. */
export function buildLargeBoard(bedCount: number): Board {
  const getNumbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
  const roomNumbers = getNumbers(Math.ceil(bedCount / 6));
  return buildBoard({
    floors: getNumbers(Math.ceil(roomNumbers.length / 20)).map((n) =>
      buildFloor({ id: `floor-${n}`, name: `Floor ${n}`, level: n }),
    ),
    rooms: roomNumbers.map((n) =>
      buildRoom({ id: `room-${n}`, floorId: `floor-${Math.ceil(n / 20)}`, name: `Dorm ${n}` }),
    ),
    beds: getNumbers(bedCount).map((n) =>
      buildBed({ id: `bed-${n}`, roomId: `room-${Math.ceil(n / 6)}`, label: `B${n}` }),
    ),
    assignments: roomNumbers.map((n) =>
      buildAssignment({ id: `assignment-${n}`, roomId: `room-${n}` }),
    ),
  });
}

interface AccountOptions {
  role?: Role;
  user?: Partial<User>;
  hostel?: Partial<Hostel>;
  mustChange?: boolean;
}

export function buildAccount(options: AccountOptions = {}): Account {
  const { role = 'manager', user, hostel, mustChange = false } = options;
  const login =
    role === 'manager'
      ? { ...MANAGER, username: null, email: 'elena@example.com' }
      : { ...buildPerson(), username: 'maria.k', email: null };
  return {
    mustChange,
    user: { ...login, language: null, mustChange, ...user },
    hostel: {
      id: 'hostel-1',
      code: 'K7M2QX',
      name: 'Casa Azul',
      plan: 'free',
      defaultLanguage: 'en',
      timeZone: 'Europe/Rome',
      deletionRequestedAt: null,
      erasesAt: null,
      contactEmail: 'operator@example.com',
      ...hostel,
    },
  };
}

export function buildSession(options: AccountOptions = {}): Session {
  return { ...buildAccount(options), accessToken: 'access-token', refreshToken: 'refresh-token' };
}

type WriteOverrides = Partial<Omit<PendingWrite, 'kind'>>;

export function buildWrite(content: WriteContent, overrides: WriteOverrides = {}): PendingWrite {
  return {
    ...content,
    id: 'write-1',
    boardDate: '2027-01-10',
    occurredAt: '2027-01-10T09:00:00.000Z',
    status: 'queued',
    photo: null,
    serverErrorCount: 0,
    rejections: [],
    ...overrides,
  };
}

/** A write to beds of the default board. */
export function buildBedsWrite(changes: BedChange[], overrides?: WriteOverrides): PendingWrite {
  const names = buildBoard().beds.map(({ id, label }) => [id, { roomName: 'Dorm 1', label }]);
  return buildWrite({ kind: 'beds', changes, bedNames: Object.fromEntries(names) }, overrides);
}
