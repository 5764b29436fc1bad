import { useEffect } from 'react';

import type { RoomRequest } from '../../api/requests';
import { useAccount } from '../../hooks/useAccount';
import type { AnswerStep } from './AnswerButtons';
import { ApproveSheet } from './ApproveSheet';
import { RejectSheet } from './RejectSheet';
import { RequestDetailsSheet } from './RequestDetailsSheet';

type Props = {
  request: RoomRequest;
  /** Without a step, the sheet shows the request's details. */
  step: AnswerStep | undefined;
  onAnswer: (step: AnswerStep) => void;
  onClose: () => void;
};

/** The sheet of `step`. The user's own answer closes it; another manager's turns it into details. */
export function RequestSheet({ request, step, onAnswer, onClose }: Props) {
  const { user } = useAccount();
  const isAnswering = step !== undefined;
  const isFinished = isAnswering && request.resolvedBy?.id === user.id;

  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);

  if (isFinished) return null;
  if (isAnswering && request.status === 'pending') {
    const AnswerSheet = step === 'approve' ? ApproveSheet : RejectSheet;
    return <AnswerSheet request={request} onClose={onClose} />;
  }
  return (
    <RequestDetailsSheet
      request={request}
      isConflict={isAnswering}
      onAnswer={onAnswer}
      onClose={onClose}
    />
  );
}
