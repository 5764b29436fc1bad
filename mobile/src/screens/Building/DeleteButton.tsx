import { useState } from 'react';

import { Avatar, Button, ConfirmSheet, Group, ListRow } from '../../components/ui';
import type { BedView } from '../../domain/boardView';
import { getHolders } from '../../domain/workload';
import { useTranslation } from '../../locales';
import { refreshBoard } from '../../stores/boardStore';

type Props = {
  label: string;
  question: string;
  /** Names what is lost. */
  message: string;
  /** The beds that the deletion removes. The confirmation names their assignees. */
  beds: readonly BedView[];
  onDelete: () => Promise<void>;
};

/** Deletes a floor, a room or a bed after a confirmation. */
export function DeleteButton({ label, question, message, beds, onDelete }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        size="small"
        variant="dangerSoft"
        icon="trash-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={question}
          message={message}
          confirmLabel={t('common.delete')}
          onConfirm={() => onDelete().then(refreshBoard)}
          onClose={() => setIsConfirming(false)}
        >
          <AffectedPeople beds={beds} />
        </ConfirmSheet>
      )}
    </>
  );
}

function AffectedPeople({ beds }: Pick<Props, 'beds'>) {
  const { t } = useTranslation();
  const assignees = getHolders(beds);
  if (assignees.length === 0) return null;

  return (
    <Group title={t('building.deletion.affectedPeople')}>
      {assignees.map(({ id, displayName }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={t('building.deletion.lostBeds', {
            count: beds.filter((bed) => bed.assignee?.id === id).length,
          })}
        />
      ))}
    </Group>
  );
}
