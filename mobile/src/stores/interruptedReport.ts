// Android may destroy the app's activity while the photo picker is in front. The open form is
// stored for that time, so that it can reopen with its text and the picked photo.
import { z } from 'zod';

import type { PhotoReport } from '../domain/report';
import { getServices } from '../services/registry';
import { getUserKey, ignoreStorageError, readValue, removeValues, writeValue } from './storage';

const storedReportSchema = z.object({ kind: z.enum(['note', 'request']) });

function getKey(userId: string): string {
  return getUserKey(userId, 'interruptedReport');
}

/** Opens the photo picker for `report`. Settles as `PhotoSource.pickPhoto` does. */
export async function pickReportPhoto(userId: string, report: PhotoReport): Promise<string | null> {
  await writeValue(getKey(userId), report).catch(ignoreStorageError);
  try {
    return await getServices().photoSource.pickPhoto();
  } finally {
    await removeValues(getKey(userId)).catch(ignoreStorageError);
  }
}

/** Returns, once, the form that was open when the app was destroyed behind the photo picker. */
export async function takeInterruptedReport(userId: string): Promise<PhotoReport | null> {
  const report = await readValue<PhotoReport>(getKey(userId), storedReportSchema);
  if (!report) return null;
  await removeValues(getKey(userId));
  const photoUri = await getServices().photoSource.getInterruptedPick();
  return photoUri ? { ...report, values: { ...report.values, photoUri } } : report;
}
