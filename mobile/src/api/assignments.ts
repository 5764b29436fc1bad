import { request } from './client';
import type { Assignment, Schemas } from './types';

export function saveAssignment(data: Schemas['AssignmentCreate']): Promise<Assignment[]> {
  return request({ method: 'POST', url: '/assignments', data });
}

export function fetchSplitProposal(housekeeperIds: string[]): Promise<Schemas['Split']> {
  return request({ method: 'POST', url: '/splits/proposal', data: { housekeeperIds } });
}

export function saveSplit(data: Schemas['Split']): Promise<Schemas['SplitResult']> {
  return request({ method: 'POST', url: '/splits', data });
}
