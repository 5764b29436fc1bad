import { StyleSheet } from 'react-native';

import type { RoomRequest, RoomRequestList } from '../../api/requests';
import { Card, EmptyState, Group, IconCircle, ListRow, SectionHeader } from '../../components/ui';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { AnswerButtons, type AnswerStep } from './AnswerButtons';
import { describeOutcome } from './describeOutcome';
import { RequestContent } from './RequestContent';
import { useFormatRecentTime } from './useFormatRecentTime';

type Props = RoomRequestList & { onOpen: (requestId: string, step?: AnswerStep) => void };

export function RequestList({ pending, answered, onOpen }: Props) {
  const { t } = useTranslation();

  return (
    <>
      {pending.length === 0 && (
        <EmptyState
          icon="hand-left"
          title={t('requests.empty.title')}
          message={t('requests.empty.message')}
        />
      )}
      {pending.map((request) => (
        <Card key={request.id} style={styles.card}>
          <RequestContent request={request} />
          <AnswerButtons request={request} onAnswer={(step) => onOpen(request.id, step)} />
        </Card>
      ))}
      {answered.length > 0 && (
        <>
          <SectionHeader title={t('requests.answered')} />
          <Group>
            {answered.map((request) => (
              <AnsweredRow key={request.id} request={request} onPress={() => onOpen(request.id)} />
            ))}
          </Group>
        </>
      )}
    </>
  );
}

function AnsweredRow({ request, onPress }: { request: RoomRequest; onPress: () => void }) {
  const { t } = useTranslation();
  const formatRecentTime = useFormatRecentTime();
  const { text, icon, tone } = describeOutcome(t, request);

  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={request.housekeeper.displayName}
      subtitle={`${text}, ${formatRecentTime(request.resolvedAt ?? request.occurredAt)}`}
      onPress={onPress}
    />
  );
}

// The first row brings its own padding.
const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
