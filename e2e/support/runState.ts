/** What the global set-up started. Playwright's workers inherit it through the environment. */
export interface RunState {
  apiUrl: string;
  previewUrl: string;
  backendVariables: Record<string, string>;
}

export function setRunState(state: RunState): void {
  process.env.E2E_RUN_STATE = JSON.stringify(state);
}

export function getRunState(): RunState {
  const serializedState = process.env.E2E_RUN_STATE;
  if (!serializedState) {
    throw new Error('E2E_RUN_STATE is not set: the global set-up has not run.');
  }
  return JSON.parse(serializedState);
}
