import { createParamDecorator, type ExecutionContext, SetMetadata, applyDecorators } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { Plan, Role } from './enums.js';

export const ACCESS_METADATA_KEY = 'access';

/** Who may call a route. A route that declares nothing requires a session of any role. */
export type Access = 'public' | Role;

export interface SessionUser {
  id: string;
  sessionId: string;
  role: Role | null;
  plan: Plan;
}

export interface SessionRequest extends FastifyRequest {
  sessionUser: SessionUser;
}

function RequireAccess(access: Access): MethodDecorator & ClassDecorator {
  return applyDecorators(SetMetadata(ACCESS_METADATA_KEY, access), ApiExtension('x-access', access));
}

export function Public(): MethodDecorator & ClassDecorator {
  return RequireAccess('public');
}

export function RequireRole(role: Role): MethodDecorator & ClassDecorator {
  return RequireAccess(role);
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext): SessionUser =>
    context.switchToHttp().getRequest<SessionRequest>().sessionUser,
);
