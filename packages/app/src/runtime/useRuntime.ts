import { createContext, use } from 'react';
import type { Services } from '../services/Services';
import type { Runtime } from './runtime';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
