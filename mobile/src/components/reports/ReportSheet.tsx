import { useState } from 'react';

import type { Report } from '../../domain/report';
import { getBoardView } from '../../stores/boardViewStore';
import { ExtraTimeSheet } from './ExtraTimeSheet';
import { NoteSheet } from './NoteSheet';
import { RoomRequestSheet } from './RoomRequestSheet';

/** Shows the form that `report` names. */
export function ReportSheet({ report, onClose }: { report: Report; onClose: () => void }) {
  // The rooms are read once, so that a reassignment cannot close the form and lose its text.
  const [roomsById] = useState(() => getBoardView()?.roomsById);

  if (report.kind === 'request') {
    return <RoomRequestSheet initialValues={report.values} onClose={onClose} />;
  }
  const room = roomsById?.get(report.roomId);
  if (!room) return null;
  return report.kind === 'note' ? (
    <NoteSheet room={room} initialValues={report.values} onClose={onClose} />
  ) : (
    <ExtraTimeSheet room={room} onClose={onClose} />
  );
}
