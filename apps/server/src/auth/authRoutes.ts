import type { ServerContext } from '../context';
import { registerAccountRoutes } from './accountRoutes';
import { createAuthLimiters } from './authLimiters';
import { registerMagicLinkRoutes } from './magicLinkRoutes';
import { registerPasswordRoutes } from './passwordRoutes';
import { registerSessionRoutes } from './sessionRoutes';

export function registerAuthRoutes(context: ServerContext): void {
  const limiters = createAuthLimiters(context.pool);
  registerMagicLinkRoutes(context, limiters);
  registerPasswordRoutes(context, limiters);
  registerSessionRoutes(context);
  registerAccountRoutes(context);
}
