import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { seedStores } from '../testing/stores';
import { refetchAfterEvent } from './eventEffects';

it.each([
  ['board.changed', 'inbox'],
  ['board.changed', 'requests'],
  ['team.updated', 'inbox'],
  ['team.updated', 'rooms'],
  ['request.resolved', 'inbox'],
] as const)('%s invalidates the %s query, which embeds its subject', async (name, resource) => {
  seedStores();
  queryClient.setQueryData(queryKeys[resource], []);
  await refetchAfterEvent(name);
  expect(queryClient.getQueryState(queryKeys[resource])?.isInvalidated).toBe(true);
});
