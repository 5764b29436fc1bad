import type { Hostel } from '../api/types';
import { setAccount, useSessionStore } from './sessionStore';

/** Puts the hostel that the server returned into the signed-in account. */
export function setHostel(hostel: Hostel): void {
  const { account } = useSessionStore.getState();
  if (account?.hostel.id === hostel.id) setAccount({ ...account, hostel });
}
