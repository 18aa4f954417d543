import { Module, type OnModuleInit } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ReferralsModule } from '../referrals/referrals.module.js';
import { TaskWorker } from '../tasks/task-worker.js';
import { UsersModule } from '../users/users.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { LoginRequestsService } from './login-requests.service.js';
import { MeController } from './me.controller.js';
import { MeService } from './me.service.js';
import { SessionGuard } from './session.guard.js';
import { SessionsService } from './sessions.service.js';

@Module({
  imports: [ReferralsModule, UsersModule],
  controllers: [AuthController, MeController],
  providers: [
    AuthService,
    LoginRequestsService,
    MeService,
    SessionsService,
    { provide: APP_GUARD, useClass: SessionGuard },
  ],
  exports: [AuthService, LoginRequestsService, SessionsService],
})
export class AuthModule implements OnModuleInit {
  constructor(
    private readonly loginRequestsService: LoginRequestsService,
    private readonly sessionsService: SessionsService,
    private readonly taskWorker: TaskWorker,
  ) {}

  onModuleInit(): void {
    this.taskWorker.registerHandler('send-login-email', ({ loginRequestId }) =>
      this.loginRequestsService.sendLoginEmail(loginRequestId),
    );
    this.taskWorker.registerCronHandler('delete-expired-credentials', '5 * * * *', async () => {
      await this.loginRequestsService.deleteExpiredRequests();
      await this.sessionsService.deleteExpiredSessions();
    });
  }
}
