import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient, getData, type Schemas } from './api';
import { runPythonModule } from './backend';
import { getRunState } from './runState';
import { getTimeZone } from './timeZone';

export const PASSWORD = 'fresh-linen-42';
const TEMPORARY_PASSWORD = 'first-shift-17';

export type Language = Schemas['SignUp']['language'];
type BedValue = Pick<Schemas['BedChange'], 'state' | 'cleanStatus' | 'isUnused'>;

export interface Manager {
  id: string;
  displayName: string;
  email: string;
  password: string;
  api: ApiClient;
}

export interface Housekeeper {
  id: string;
  displayName: string;
  code: string;
  username: string;
  password: string;
  api: ApiClient;
}

export type Room = Schemas['Room'] & { beds: Schemas['Bed'][] };

/** The ids of the beds with `labels`, or of every bed in the room. */
export function getBedIds(room: Room, labels?: string[]): string[] {
  return room.beds.filter((bed) => labels?.includes(bed.label) ?? true).map((bed) => bed.id);
}

export function createEmail(): string {
  return `manager.${randomUUID().slice(0, 8)}@example.com`;
}

async function replaceTemporaryPassword(api: ApiClient): Promise<void> {
  await api.POST('/auth/password', {
    body: { currentPassword: TEMPORARY_PASSWORD, newPassword: PASSWORD },
  });
}

/** A hostel that a test arranges through the real API, as its manager. */
export class Hostel {
  private constructor(
    readonly code: string,
    readonly manager: Manager,
  ) {}

  static async signUp(language: Language = 'en', hostelName = 'Casa Aurora'): Promise<Hostel> {
    const account = { email: createEmail(), password: PASSWORD, displayName: 'Giulia Conti' };
    const body = { ...account, hostelName, language, timeZone: getTimeZone() };
    const session = await getData(createApiClient().POST('/auth/manager/signup', { body }));
    const api = createApiClient(session.accessToken);
    return new Hostel(session.hostel.code, { ...account, id: session.user.id, api });
  }

  getBoard(): Promise<Schemas['Board']> {
    return getData(this.manager.api.GET('/board'));
  }

  addFloor(name: string): Promise<Schemas['Floor']> {
    return getData(this.manager.api.POST('/floors', { body: { name } }));
  }

  /** Adds a dorm, or a private room with one bed if `bedLabels` is omitted. */
  async addRoom(floor: Schemas['Floor'], name: string, bedLabels?: string[]): Promise<Room> {
    const room = await getData(
      this.manager.api.POST('/rooms', {
        body: { floorId: floor.id, name, type: bedLabels ? 'dorm' : 'private', bedLabels },
      }),
    );
    const { beds } = await this.getBoard();
    return { ...room, beds: beds.filter((bed) => bed.roomId === room.id) };
  }

  /** Adds a housekeeper who must still replace the temporary password. */
  async addNewHousekeeper(displayName: string, username: string): Promise<Housekeeper> {
    const user = await getData(
      this.manager.api.POST('/users', {
        body: { role: 'housekeeper', displayName, username, temporaryPassword: TEMPORARY_PASSWORD },
      }),
    );
    const body = { code: this.code, username, password: TEMPORARY_PASSWORD };
    const session = await getData(createApiClient().POST('/auth/housekeeper/login', { body }));
    return { ...body, id: user.id, displayName, api: createApiClient(session.accessToken) };
  }

  /** Adds a housekeeper who has already chosen a password. */
  async addHousekeeper(displayName = 'Maria Kovač', username = 'maria.k'): Promise<Housekeeper> {
    const housekeeper = await this.addNewHousekeeper(displayName, username);
    await replaceTemporaryPassword(housekeeper.api);
    return { ...housekeeper, password: PASSWORD };
  }

  /** Adds another manager, who has already chosen a password. */
  async addManager(displayName = 'Paolo Greco'): Promise<Manager> {
    const email = createEmail();
    await this.manager.api.POST('/users', {
      body: { role: 'manager', displayName, email, temporaryPassword: TEMPORARY_PASSWORD },
    });
    const body = { email, password: TEMPORARY_PASSWORD };
    const session = await getData(createApiClient().POST('/auth/manager/login', { body }));
    const api = createApiClient(session.accessToken);
    await replaceTemporaryPassword(api);
    return { id: session.user.id, displayName, email, password: PASSWORD, api };
  }

  async assignRoom(
    housekeeper: Housekeeper,
    room: Room,
    { bedLabels = [], instructions }: { bedLabels?: string[]; instructions?: string } = {},
  ): Promise<void> {
    const rooms = [{ roomId: room.id, bedIds: getBedIds(room, bedLabels) }];
    await this.manager.api.POST('/assignments', {
      body: { housekeeperId: housekeeper.id, instructions, rooms },
    });
  }

  async setBeds(
    bedIds: string[],
    value: BedValue,
    author: Manager | Housekeeper = this.manager,
  ): Promise<void> {
    const changes = bedIds.map((bedId) => ({ bedId, ...value }));
    await author.api.PATCH('/beds', { body: { changes } });
  }

  /** Switches the plan as an operator does: no API route changes it. */
  async setPlan(plan: Schemas['Hostel']['plan']): Promise<void> {
    await runPythonModule(
      ['flask', '--app', 'dev.wsgi', 'hostels', 'set-plan', this.code, plan],
      getRunState().backendVariables,
    );
  }
}
