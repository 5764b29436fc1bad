import type { Person, Role } from '../api/types';
import type { Translate } from '../locales';

/** Counts the active logins: for example, "5 housekeepers, 1 manager". */
export function describeTeam(t: Translate, people: readonly Person[]): string {
  const describeRole = (role: Role) => {
    const count = people.filter((person) => person.active && person.role === role).length;
    return t(`team.${role}Count`, { count });
  };
  return `${describeRole('housekeeper')}, ${describeRole('manager')}`;
}
