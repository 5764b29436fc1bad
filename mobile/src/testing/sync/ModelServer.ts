import { randomUUID } from 'expo-crypto';

import type { Account, BedValue, ErrorCode, EventName, Schemas } from '../../api/types';
import { buildAccount } from '../builders';
import { errorReply, Reply, stubTransport, type StubRequest } from '../stubApi';
import { FakeSocket, type SocketOptions } from './FakeSocket';
import { MANAGER_ID, ModelHostel, TOM_ID, type StampedWrite } from './ModelHostel';

const ONE_WAY_LATENCY_MS = 20;
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const MAX_CLOCK_SKEW_MS = 60_000;

/** A `Reply` is returned in place of processing the request. */
export type Fault = 'lostRequest' | 'lostResponse' | 'timeout' | Reply;

export const WIFI_LOGIN_PAGE = new Reply(200, '<html>Log in</html>', {
  'x-server-time': undefined,
});

function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Serves a `ModelHostel` over the app's own axios client and fake sockets, with faults on demand. */
export class ModelServer {
  isReachable = true;
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  /** While true, events collect in `heldEvents` instead of arriving. */
  isHoldingEvents = false;
  readonly heldEvents: (() => void)[] = [];
  readonly hostel = new ModelHostel(() => this.getTime());
  readonly accounts: Account[] = [
    buildAccount(),
    buildAccount({ role: 'housekeeper' }),
    buildAccount({
      role: 'housekeeper',
      user: { id: TOM_ID, username: 'tom', displayName: 'Tom' },
    }),
  ];
  /** Further routes, or replacements for the model's own. */
  readonly routes: Record<string, (request: StubRequest, account: Account) => unknown> = {};
  readonly requests = stubTransport((request) => this.transmit(request));
  private readonly faultsByRoute = new Map<string, Fault[]>();
  private readonly sessions = new Map<string, { account: Account; endCode?: ErrorCode }>();
  private readonly sockets: FakeSocket[] = [];

  getTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  getRequests(route: string): StubRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  getConnectedSockets(): FakeSocket[] {
    return this.sockets.filter((socket) => socket.connected);
  }

  /** Each fault fails one of the next requests to `route`. */
  addFaults(route: string, ...faults: Fault[]): void {
    this.faultsByRoute.set(route, [...(this.faultsByRoute.get(route) ?? []), ...faults]);
  }

  clearFaults(): void {
    this.faultsByRoute.clear();
  }

  createSocket(options: SocketOptions): FakeSocket {
    const socket = new FakeSocket(options, (token) => {
      if (!this.isReachable) return 'unreachable';
      const result = this.authenticate(token);
      return typeof result === 'string' ? { errorCode: result } : 'accepted';
    });
    this.sockets.push(socket);
    return socket;
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable)
      this.getConnectedSockets().forEach((socket) => socket.disconnect('transport close'));
  }

  endSessions(endCode: ErrorCode = 'session_ended'): void {
    this.sessions.forEach((session) => (session.endCode = endCode));
    this.getConnectedSockets().forEach((socket) => socket.disconnect('io server disconnect'));
  }

  writeAsManager(bedId: string, value: BedValue): void {
    this.hostel.resetIfDue();
    this.writeBeds(MANAGER_ID, {
      changes: [{ bedId, ...value }],
      idempotencyKey: randomUUID(),
      boardDate: this.hostel.date,
      occurredAt: new Date(this.getTime()).toISOString(),
    });
  }

  emit(name: EventName, getPayload = (_userId: string): object => ({})): void {
    for (const socket of this.getConnectedSockets()) {
      const userId = this.sessions.get(socket.token.split('/')[0] ?? '')?.account.user.id ?? '';
      const payload = { revision: this.hostel.revision, ...getPayload(userId) };
      const deliver = () => socket.receive(name, payload);
      if (this.isHoldingEvents) this.heldEvents.push(deliver);
      else setTimeout(deliver, ONE_WAY_LATENCY_MS);
    }
  }

  private async transmit(request: StubRequest): Promise<Reply> {
    await sleep(ONE_WAY_LATENCY_MS);
    const fault = this.isReachable ? this.faultsByRoute.get(request.route)?.shift() : 'lostRequest';
    if (fault === 'timeout') await sleep(request.config.timeout ?? 0);
    if (fault === 'timeout' || fault === 'lostRequest') throw new Error('Network Error');
    const result = fault instanceof Reply ? fault : this.handleRequest(request);
    const { status, data, headers } = result instanceof Reply ? result : new Reply(200, result);
    const serverTime = new Date(this.getTime()).toISOString();
    await sleep(ONE_WAY_LATENCY_MS);
    if (fault === 'lostResponse' || !this.isReachable) throw new Error('Network Error');
    return new Reply(status, data, { 'x-server-time': serverTime, ...headers });
  }

  /** A token is a session id, followed for an access token by "/" and its expiry. */
  private authenticate(token: string): Account | ErrorCode {
    const [sessionId = '', expiry = Infinity] = token.split('/');
    const session = this.sessions.get(sessionId);
    if (!session || Number(expiry) < this.getTime()) return 'invalid_token';
    return session.endCode ?? session.account;
  }

  private issueTokens(sessionId: string, account: Account): Schemas['Session'] {
    this.sessions.set(sessionId, { account });
    const accessToken = `${sessionId}/${this.getTime() + ACCESS_TOKEN_LIFETIME_MS}`;
    return { ...account, accessToken, refreshToken: sessionId };
  }

  private handleRequest(request: StubRequest): unknown {
    const { route, body, config } = request;
    this.hostel.resetIfDue();
    if (route.endsWith('/login')) {
      const { username = null } = body as { username?: string };
      const account = this.accounts.find(({ user }) => user.username === username);
      return account
        ? this.issueTokens(randomUUID(), account)
        : errorReply(401, 'invalid_credentials');
    }
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const account = this.authenticate(token);
    if (typeof account === 'string') return errorReply(401, account);
    if (this.routes[route]) return this.routes[route](request, account);
    if (route === 'POST /auth/refresh') return this.issueTokens(token, account);
    if (route === 'POST /auth/logout') return new Reply(204);
    if (route === 'POST /auth/password') return Object.assign(account, { mustChange: false });
    if (route === 'GET /me') return account;
    if (account.mustChange) return errorReply(403, 'password_change_required');
    if (route === 'PATCH /me') return { ...account, user: Object.assign(account.user, body) };
    if (route === 'PATCH /beds') return this.writeBeds(account.user.id, body as StampedWrite);
    if (route !== 'GET /board') return errorReply(404, 'not_found');
    const etag = `${account.user.id}/${this.hostel.revision}`;
    if (config.headers['If-None-Match'] === etag) return new Reply(304);
    return new Reply(200, this.hostel.getBoard(account.user.id), { etag });
  }

  private writeBeds(authorId: string, write: StampedWrite): Schemas['BedWriteResult'] | Reply {
    const { hostel } = this;
    if (Date.parse(write.occurredAt) > this.getTime() + MAX_CLOCK_SKEW_MS) {
      return errorReply(409, 'clock_skew');
    }
    if (write.boardDate !== hostel.date && write.changes.some((change) => change.state)) {
      return errorReply(409, 'stale_date');
    }
    const previousRevision = hostel.revision;
    const entries = hostel.writeBeds(authorId, write);
    const getUpdate = (userId: string) => ({
      date: hostel.date,
      revision: hostel.revision,
      beds: hostel
        .getVisibleBeds(userId)
        .filter((bed) => write.changes.some((change) => change.bedId === bed.id)),
    });
    if (hostel.revision > previousRevision) this.emit('bed.updated', getUpdate);
    const outcomes = entries.map(({ change, outcome }) => ({ bedId: change.bedId, outcome }));
    return { ...getUpdate(authorId), outcomes };
  }
}
