import type { UseQueryResult } from '@tanstack/react-query';

import type { RoomDetail } from '../../api/roomDetail';
import { describeNote } from '../../domain/describeNote';
import { getNoteAppearance, REPORT_APPEARANCE } from '../../components/reports/reportAppearance';
import { ReportRow } from '../../components/reports/ReportRow';
import {
  AppText,
  Group,
  IconCircle,
  ListRow,
  ListSkeleton,
  Notice,
  SectionHeader,
  StaleLine,
  Tag,
} from '../../components/ui';
import { translateError, useTranslation } from '../../locales';
import { useRoomReports, type ExtraTimeEntry, type NoteEntry } from './useRoomReports';

type Props = { roomId: string; query: UseQueryResult<RoomDetail> };

/** A room's notes and extra time. Entries of earlier days also show their date. */
export function RoomReports({ roomId, query: { data: detail, error, refetch } }: Props) {
  const { t, formatTime, formatDateTime } = useTranslation();
  const { notes, extraTimes } = useRoomReports(roomId, detail);

  const isToday = (entry: NoteEntry | ExtraTimeEntry) => !detail || entry.boardDate === detail.date;
  const formatEntryTime = (entry: NoteEntry | ExtraTimeEntry) =>
    (isToday(entry) ? formatTime : formatDateTime)(entry.occurredAt);
  const minutesToday = extraTimes
    .filter((entry) => isToday(entry) && entry.write?.status !== 'rejected')
    .reduce((sum, entry) => sum + entry.minutes, 0);
  const retry = () => void refetch();

  return (
    <>
      <SectionHeader title={t('roomDetail.notes.title')} />
      {error && detail && <StaleLine onRetry={retry} />}
      {error && !detail && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={`${t('roomDetail.notes.failed')} ${translateError(t, error)}`}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {notes.length > 0 && (
        <Group>
          {notes.map((note) => (
            <NoteRow key={note.idempotencyKey} note={note} time={formatEntryTime(note)} />
          ))}
        </Group>
      )}
      {!detail && !error && <ListSkeleton rowCount={1} />}
      {detail && notes.length === 0 && (
        <Group>
          <ListRow
            leading={<IconCircle icon="create-outline" tone="neutral" />}
            title={t('roomDetail.notes.empty')}
            titleColor="textSecondary"
          />
        </Group>
      )}
      {extraTimes.length > 0 && (
        <>
          <SectionHeader
            title={t('reports.extraTime.title')}
            trailing={
              minutesToday > 0 && (
                <AppText variant="value" color="textSecondary">
                  {t('roomDetail.minutesToday', { minutes: minutesToday })}
                </AppText>
              )
            }
          />
          <Group>
            {extraTimes.map((entry) => (
              <ExtraTimeRow
                key={entry.idempotencyKey}
                entry={entry}
                time={formatEntryTime(entry)}
              />
            ))}
          </Group>
        </>
      )}
    </>
  );
}

function NoteRow({ note, time }: { note: NoteEntry; time: string }) {
  const { t } = useTranslation();
  const { bedLabel, maintenance } = note;

  return (
    <ReportRow
      {...getNoteAppearance(maintenance)}
      title={describeNote(t, note)}
      details={[
        bedLabel && t('roomDetail.notes.bed', { label: bedLabel }),
        note.author.displayName,
        time,
      ]}
      photoUrl={note.photoUrl}
      write={note.write}
    >
      {maintenance && <Tag tone="danger" label={t('reports.note.maintenance')} />}
    </ReportRow>
  );
}

function ExtraTimeRow({ entry, time }: { entry: ExtraTimeEntry; time: string }) {
  const { t } = useTranslation();
  const duration = t('reports.extraTime.minutes', { minutes: entry.minutes });

  return (
    <ReportRow
      {...REPORT_APPEARANCE.extraTime}
      title={[duration, entry.reason].filter(Boolean).join(' – ')}
      details={[entry.author.displayName, time]}
      write={entry.write}
    />
  );
}
