import type { Server as HttpServer } from 'node:http';
import { type BeforeApplicationShutdown, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Server, type Socket } from 'socket.io';
import type { SessionUser } from '../common/access.js';
import { type Config, InjectConfig } from '../config/config.js';
import { PostgresFanOut } from './postgres-fan-out.js';
import type { RealtimeEvents } from './realtime-events.js';

type FindSessionUser = (sessionToken: string) => Promise<SessionUser | undefined>;

// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

@Injectable()
export class RealtimeService implements BeforeApplicationShutdown, OnApplicationShutdown {
  private readonly logger = new Logger(RealtimeService.name);
  private readonly server = new Server({ serveClient: false, maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES });
  private readonly fanOut: PostgresFanOut;

  constructor(@InjectConfig() config: Config) {
    this.fanOut = new PostgresFanOut(this.server, config.DATABASE_URL);
  }

  acceptConnections(httpServer: HttpServer, findSessionUser: FindSessionUser): void {
    this.server.use(async (socket, next) => next(await this.joinRooms(socket, findSessionUser)));
    this.server.attach(httpServer);
  }

  /** Reaches the user's sockets on every replica. Call it after the transaction has committed. */
  emitToUser<Name extends keyof RealtimeEvents>(userId: string, name: Name, payload: RealtimeEvents[Name]): void {
    this.server.to(`user:${userId}`).emit<string>(name, payload);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(`session:${sessionId}`).disconnectSockets(true);
  }

  disconnectUser(userId: string): void {
    this.server.in(`user:${userId}`).disconnectSockets(true);
  }

  getSocketCount(): number {
    return this.server.of('/').sockets.size;
  }

  beforeApplicationShutdown(): void {
    // Closing the transports, unlike disconnecting the sockets, makes clients reconnect to another replica.
    this.server.engine?.close();
  }

  /** Runs after the last request and task, whose events must still reach the other replicas. */
  onApplicationShutdown(): Promise<void> {
    return this.fanOut.close();
  }

  /** Returns the error with which to refuse the connection, if any. */
  private async joinRooms(socket: Socket, findSessionUser: FindSessionUser): Promise<Error | undefined> {
    const sessionToken: unknown = socket.handshake.auth.token;
    try {
      const user = typeof sessionToken === 'string' ? await findSessionUser(sessionToken) : undefined;
      if (!user) return new Error('unauthenticated');
      await socket.join([`user:${user.id}`, `session:${user.sessionId}`]);
      return undefined;
    } catch (error) {
      this.logger.error(error);
      return new Error('service_unavailable');
    }
  }
}
