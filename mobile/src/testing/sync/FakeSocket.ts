type Listener = (...args: never[]) => void;

export interface SocketOptions {
  auth(sendAuth: (auth: { token: string }) => void): void;
}

/** What the server makes of a handshake: accepted, unreachable, or the code of its refusal. */
export type Handshake = (token: string) => 'accepted' | 'unreachable' | { errorCode: string };

const TRANSPORT_RETRY_MS = 1000;

/** Behaves as a socket.io client does: it retries by itself only after a transport failure. */
export class FakeSocket {
  active = false;
  connected = false;
  token = '';
  private readonly listeners = new Map<string, Listener>();
  private anyListener: Listener | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly options: SocketOptions,
    private readonly handshake: Handshake,
  ) {
    this.connect();
  }

  on(name: string, listener: Listener): void {
    this.listeners.set(name, listener);
  }

  onAny(listener: Listener): void {
    this.anyListener = listener;
  }

  offAny(): this {
    this.anyListener = null;
    return this;
  }

  connect(delay = 1): this {
    this.active = true;
    this.timer = setTimeout(() => this.options.auth(({ token }) => this.open(token)), delay);
    return this;
  }

  disconnect(reason = 'io client disconnect'): this {
    clearTimeout(this.timer);
    const wasConnected = this.connected;
    this.connected = this.active = false;
    if (reason === 'transport close') this.connect(TRANSPORT_RETRY_MS);
    if (wasConnected) this.notify('disconnect', reason);
    return this;
  }

  receive(name: string, payload: unknown): void {
    if (this.connected) this.anyListener?.(name as never, structuredClone(payload) as never);
  }

  private open(token: string): void {
    const result = this.handshake(token);
    if (result === 'accepted') {
      this.connected = true;
      this.token = token;
      this.notify('connect');
    } else if (result === 'unreachable') {
      this.connect(TRANSPORT_RETRY_MS);
      this.notify('connect_error', new Error('websocket error'));
    } else {
      this.active = false;
      this.notify('connect_error', new Error(result.errorCode));
    }
  }

  private notify(name: string, argument?: unknown): void {
    this.listeners.get(name)?.(argument as never);
  }
}
