import { getLocales } from 'expo-localization';

import { fetchHistoryExport } from '../../api/history';
import type { DateRange } from '../../domain/calendarDates';
import { getServices } from '../../services/registry';

/** Downloads the CSV export of `range` and opens the share sheet with it. */
export async function shareHistory(range: DateRange): Promise<void> {
  // In a region with a decimal comma Excel splits on semicolons, whatever the app's language.
  const delimiter = getLocales()[0].decimalSeparator === ',' ? ';' : undefined;
  await getServices().shareFile({
    name: `topsheet_${range.startDate}_${range.endDate}.csv`,
    mimeType: 'text/csv',
    content: await fetchHistoryExport({ ...range, delimiter }),
  });
}
