import { request } from './client';
import type { Schemas, User } from './types';

export function fetchUsers(): Promise<User[]> {
  return request({ method: 'GET', url: '/users' });
}

export function createUser(data: Schemas['UserCreate']): Promise<User> {
  return request({ method: 'POST', url: '/users', data });
}

export function updateUser(userId: string, data: Schemas['UserUpdate']): Promise<User> {
  return request({ method: 'PATCH', url: `/users/${userId}`, data });
}

export function resetUserPassword(userId: string, temporaryPassword: string): Promise<User> {
  const data = { temporaryPassword };
  return request({ method: 'POST', url: `/users/${userId}/password-reset`, data });
}
