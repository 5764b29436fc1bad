import { useState } from 'react';

import type { Account } from '../api/types';
import { useSessionStore } from '../stores/sessionStore';

/** The account, for signed-in screens. A screen that is closing after sign-out keeps its own. */
export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  const [accountAtMount] = useState(account);
  const result = account ?? accountAtMount;
  if (!result) throw new Error('useAccount() was called without a signed-in user.');
  return result;
}
