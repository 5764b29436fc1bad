import type { Services } from './types';

let registeredServices: Services | null = null;

export function setServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices() was called before setServices().');
  return registeredServices;
}
