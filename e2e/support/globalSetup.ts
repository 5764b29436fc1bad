import { Backend } from './backend';
import { exportPreview, servePreview } from './preview';
import { setRunState } from './runState';

/** Starts the server and the app's browser preview. Playwright calls the result after the run. */
export default async function startServers(): Promise<() => Promise<void>> {
  await exportPreview();
  const previewUrl = await servePreview();
  const backend = new Backend();
  try {
    setRunState({ apiUrl: await backend.start(), previewUrl, backendVariables: backend.variables });
  } catch (error) {
    await backend.stop().catch(console.error);
    throw error;
  }
  return () => backend.stop();
}
