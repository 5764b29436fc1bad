import { useTranslation } from '../../locales';
import { getServerTime } from '../../stores/clock';

/** Returns a formatter that gives the time, and also the date unless it is today's. */
export function useFormatRecentTime(): (timestamp: string) => string {
  const { formatDate, formatDateTime, formatTime } = useTranslation();
  return (timestamp) =>
    formatDate(timestamp) === formatDate(getServerTime())
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
}
