import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { afterAll, beforeAll, beforeEach } from 'vitest';

/** A loopback proxy that simulates an outage. It keeps its port throughout, so no other process can take it. */
export class TcpProxy {
  private readonly server = createServer((socket) => this.acceptConnection(socket));
  private readonly sockets = new Set<Socket>();
  private readonly heldSockets: Socket[] = [];
  private state: 'forwarding' | 'holding' | 'cut' = 'forwarding';

  constructor(private readonly getTargetUrl: () => string) {}

  /** The target's URL, with the proxy's address. */
  get url() {
    const url = new URL(this.getTargetUrl());
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  get heldConnectionCount() {
    return this.heldSockets.length;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop() {
    this.cut();
    this.server.close();
  }

  /** Closes open connections, and resets new ones. */
  cut() {
    this.state = 'cut';
    this.heldSockets.length = 0;
    for (const socket of this.sockets) socket.destroy();
  }

  /** Accepts new connections, and forwards nothing on them until `restore`. */
  hold() {
    this.state = 'holding';
  }

  restore() {
    this.state = 'forwarding';
    for (const socket of this.heldSockets.splice(0)) this.forwardConnection(socket);
  }

  private acceptConnection(socket: Socket) {
    this.sockets.add(socket);
    socket.on('error', () => {}).on('close', () => this.sockets.delete(socket));
    if (this.state === 'cut') socket.resetAndDestroy();
    else if (this.state === 'holding') this.heldSockets.push(socket);
    else this.forwardConnection(socket);
  }

  private forwardConnection(socket: Socket) {
    const { hostname, port } = new URL(this.getTargetUrl());
    const targetSocket = connect(Number(port || 5432), hostname);
    targetSocket.on('error', () => socket.destroy());
    socket.on('close', () => targetSocket.destroy());
    socket.setNoDelay().pipe(targetSocket.setNoDelay()).pipe(socket);
  }
}

export function useTcpProxy(getTargetUrl: () => string) {
  const proxy = new TcpProxy(getTargetUrl);
  beforeAll(() => proxy.start());
  beforeEach(() => proxy.restore());
  afterAll(() => proxy.stop());
  return proxy;
}
