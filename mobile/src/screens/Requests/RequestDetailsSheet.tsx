import { View } from 'react-native';

import type { RoomRequest } from '../../api/requests';
import { Divider, IconCircle, ListRow, Notice, Sheet } from '../../components/ui';
import { useTranslation } from '../../locales';
import { AnswerButtons, type AnswerStep } from './AnswerButtons';
import { describeOutcome } from './describeOutcome';
import { RequestContent } from './RequestContent';
import { useFormatRecentTime } from './useFormatRecentTime';

type Props = {
  request: RoomRequest;
  /** Whether another manager answered while this one was answering. */
  isConflict: boolean;
  onAnswer: (step: AnswerStep) => void;
  onClose: () => void;
};

export function RequestDetailsSheet({ request, isConflict, onAnswer, onClose }: Props) {
  const { t } = useTranslation();
  const formatRecentTime = useFormatRecentTime();
  const { status, resolvedBy, resolvedAt } = request;
  const { text, icon, tone } = describeOutcome(t, request);

  return (
    <Sheet
      title={t('requests.detailsTitle')}
      closeLabel={t('common.close')}
      footer={status === 'pending' && <AnswerButtons request={request} onAnswer={onAnswer} />}
      onClose={onClose}
    >
      {isConflict && <Notice tone="warning" message={t('errors.codes.request_already_resolved')} />}
      {resolvedBy && resolvedAt && (
        <View>
          <ListRow
            leading={<IconCircle icon={icon} tone={tone} />}
            title={text}
            subtitle={t('requests.outcome.answeredBy', {
              name: resolvedBy.displayName,
              time: formatRecentTime(resolvedAt),
            })}
          />
          <Divider />
        </View>
      )}
      <RequestContent request={request} />
    </Sheet>
  );
}
