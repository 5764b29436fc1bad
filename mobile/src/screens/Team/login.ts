import type { User } from '../../api/types';

/** Returns what `user` signs in with: a housekeeper's username or a manager's e-mail address. */
export function getLogin(user: User): string {
  return user.username ?? user.email ?? '';
}
