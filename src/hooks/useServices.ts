import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';

export const ServicesContext = createContext<Services | null>(null);

/** Available everywhere, also on the recovery screen, which has no runtime. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
