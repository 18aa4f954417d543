import type { Server as HttpServer } from 'node:http';
import type { BeforeApplicationShutdown } from '@nestjs/common';
import { Server } from 'socket.io';
import { type PushFailure, PushGateway, type PushMessage } from '../src/notifications/push/push-gateway.js';

/** Stands in for gorush, APNs and FCM: the app's fake push adapter connects with its token and receives its pushes. */
export class SocketPushGateway extends PushGateway implements BeforeApplicationShutdown {
  private readonly server = new Server({ path: '/dev-push', serveClient: false });

  acceptConnections(httpServer: HttpServer): void {
    this.server.on('connection', (socket) => socket.join(String(socket.handshake.auth.token)));
    this.server.attach(httpServer);
  }

  async sendMessages(messages: PushMessage[]): Promise<PushFailure[]> {
    for (const message of messages) this.server.to(message.token).emit('push', message);
    return [];
  }

  beforeApplicationShutdown(): void {
    this.server.engine?.close();
  }
}
