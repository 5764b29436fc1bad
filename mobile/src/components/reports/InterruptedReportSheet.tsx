import { useEffect, useState } from 'react';

import type { PhotoReport } from '../../domain/report';
import { useBoardViewStore } from '../../stores/boardViewStore';
import { takeInterruptedReport } from '../../stores/interruptedReport';
import { ignoreStorageError } from '../../stores/storage';
import { ReportSheet } from './ReportSheet';

/** Reopens the form that was open when Android destroyed the app behind the photo picker. */
export function InterruptedReportSheet({ userId }: { userId: string }) {
  const [report, setReport] = useState<PhotoReport | null>(null);
  const hasBoard = useBoardViewStore((state) => state.view !== null);

  useEffect(() => {
    if (hasBoard) takeInterruptedReport(userId).then(setReport, ignoreStorageError);
  }, [hasBoard, userId]);

  return report && <ReportSheet report={report} onClose={() => setReport(null)} />;
}
