import { request, requestPublic } from './client';
import { sendRequest } from './transport';
import type { Account, Schemas, Session } from './types';

export function signUp(data: Schemas['SignUp']): Promise<Session> {
  return requestPublic({ method: 'POST', url: '/auth/manager/signup', data });
}

export function signInManager(data: Schemas['ManagerSignIn']): Promise<Session> {
  return requestPublic({ method: 'POST', url: '/auth/manager/login', data });
}

export function signInHousekeeper(data: Schemas['HousekeeperSignIn']): Promise<Session> {
  return requestPublic({ method: 'POST', url: '/auth/housekeeper/login', data });
}

export function changePassword(data: Schemas['PasswordChange']): Promise<Account> {
  return request({ method: 'POST', url: '/auth/password', data });
}

export async function revokeSession(refreshToken: string): Promise<void> {
  await sendRequest({ method: 'POST', url: '/auth/logout' }, refreshToken);
}
