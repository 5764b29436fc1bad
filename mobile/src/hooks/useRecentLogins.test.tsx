import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { queryClient } from '../api/queryClient';
import { rememberLogin } from '../stores/deviceStore';
import { saveWrite } from '../stores/writeStorage';
import { buildAccount, buildBedsWrite } from '../testing/builders';
import { seedStores } from '../testing/stores';
import { useRecentLogins } from './useRecentLogins';

function Wrapper({ children }: PropsWithChildren) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

it('counts the changes that wait for each user', async () => {
  seedStores({ account: null });
  rememberLogin(buildAccount({ role: 'housekeeper', user: { id: 'tom', username: 'tom' } }));
  rememberLogin(buildAccount({ role: 'housekeeper' }));
  const changes = ['bed-1', 'bed-2'].map((bedId) => ({ bedId, cleanStatus: 'clean' as const }));
  await saveWrite('tom', buildBedsWrite(changes));

  const { result } = renderHook(useRecentLogins, { wrapper: Wrapper });

  await waitFor(() =>
    expect(result.current).toMatchObject([
      { username: 'maria.k', waitingWriteCount: 0 },
      { username: 'tom', waitingWriteCount: 2 },
    ]),
  );
});
