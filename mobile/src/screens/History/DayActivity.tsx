import type { DayHistory } from '../../api/history';
import { getNoteAppearance } from '../../components/reports/reportAppearance';
import { ReportRow } from '../../components/reports/ReportRow';
import { EmptyState, Group, SectionHeader } from '../../components/ui';
import { describeNote } from '../../domain/describeNote';
import { useTranslation } from '../../locales';
import { PersonWork } from './PersonWork';

/** What each person did on one day, and the day's notes. */
export function DayActivity({ history: { work, notes } }: { history: DayHistory }) {
  const { t, formatTime } = useTranslation();

  if (work.length === 0 && notes.length === 0) {
    return (
      <EmptyState
        icon="time"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    );
  }

  return (
    <>
      {work.length > 0 && (
        <>
          <SectionHeader title={t('history.workTitle')} />
          <Group>
            {work.map((personWork) => (
              <PersonWork key={personWork.person.id} work={personWork} />
            ))}
          </Group>
        </>
      )}
      {notes.length > 0 && (
        <>
          <SectionHeader title={t('history.notesTitle')} />
          <Group>
            {notes.map((note) => (
              <ReportRow
                key={note.id}
                {...getNoteAppearance(note.maintenance)}
                title={describeNote(t, note)}
                details={[
                  note.roomName,
                  note.bedLabel,
                  note.author.displayName,
                  formatTime(note.occurredAt),
                ]}
                photoUrl={note.photoUrl}
              />
            ))}
          </Group>
        </>
      )}
    </>
  );
}
