import { request } from './client';
import type { Account, Schemas } from './types';

export function fetchAccount(): Promise<Account> {
  return request({ method: 'GET', url: '/me' });
}

export function updateProfile(data: Schemas['ProfileUpdate']): Promise<Account> {
  return request({ method: 'PATCH', url: '/me', data });
}

export function updateHostel(data: Schemas['HostelUpdate']): Promise<Schemas['Hostel']> {
  return request({ method: 'PATCH', url: '/hostel', data });
}
