import type { RoomRequest } from '../../api/requests';
import { Button, ButtonRow } from '../../components/ui';
import { useTranslation } from '../../locales';

export type AnswerStep = 'approve' | 'reject';

type Props = { request: RoomRequest; onAnswer: (step: AnswerStep) => void };

export function AnswerButtons({ request, onAnswer }: Props) {
  const { t } = useTranslation();
  const name = request.housekeeper.displayName;

  return (
    <ButtonRow>
      <Button
        variant="soft"
        label={t('requests.reject')}
        accessibilityLabel={t('requests.rejectRequestOf', { name })}
        onPress={() => onAnswer('reject')}
      />
      <Button
        label={t('requests.approve')}
        accessibilityLabel={t('requests.approveRequestOf', { name })}
        onPress={() => onAnswer('approve')}
      />
    </ButtonRow>
  );
}
