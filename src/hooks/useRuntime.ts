import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';
import type { Runtime } from '../tasks/getRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
