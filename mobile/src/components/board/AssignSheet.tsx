import { useNavigation } from '@react-navigation/native';

import { limits } from '../../api/limits';
import { findBeds, findBedsById, getBeds } from '../../domain/bedGroups';
import type { BoardView } from '../../domain/boardView';
import { describeBeds, describeLoad } from '../../domain/describeBeds';
import { isToDo } from '../../domain/progress';
import { findHeldBeds, getActiveHousekeepers, getHolders } from '../../domain/workload';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { Avatar, Button, ChoiceRow, FormError, FormTextField, Group, Notice, Sheet } from '../ui';
import { NoTeamState } from './NoTeamState';
import { useAssignForm } from './useAssignForm';

type Props = {
  /** All of a room's beds stand for the whole room, beds added later included. */
  bedIds: readonly string[];
  onClose: () => void;
  /** Called after a successful save, in addition to `onClose`. */
  onDone?: () => void;
};

export function AssignSheet(props: Props) {
  const { view } = useBoard();
  return view && <AssignFormSheet {...props} view={view} />;
}

function AssignFormSheet({ view, bedIds, onClose, onDone }: Props & { view: BoardView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = findBedsById(view.rooms, bedIds);
  const housekeepers = getActiveHousekeepers(view);
  const { form, person, setPersonId, submit, unassignment } = useAssignForm(
    groups,
    housekeepers,
    () => {
      onClose();
      onDone?.();
    },
  );
  const { isDirty, isSubmitting } = form.formState;

  const beds = getBeds(groups);
  const holders = getHolders(beds);
  const toDoCount = beds.filter(isToDo).length;
  const bedsText = describeBeds(t, groups);
  const toDoText = toDoCount < beds.length && t('assign.toCleanCount', { count: toDoCount });
  const headerProps = {
    title: t('assign.assignBeds', { count: beds.length }),
    subtitle: toDoText ? `${bedsText} (${toDoText})` : bedsText,
    onClose,
  };

  function openTeam() {
    onClose();
    onDone?.();
    navigation.navigate('Team');
  }

  if (housekeepers.length === 0) {
    return (
      <Sheet {...headerProps}>
        <NoTeamState onAddTeam={openTeam} />
      </Sheet>
    );
  }

  const displacedHolders = person ? holders.filter(({ id }) => id !== person.id) : [];
  const displacementLines = displacedHolders.map((holder) => {
    const heldGroups = findBeds(
      view.rooms,
      (bed) => bed.assignee?.id === holder.id && bedIds.includes(bed.id),
    );
    return t('assign.takeFrom', { name: holder.displayName, beds: describeBeds(t, heldGroups) });
  });

  return (
    <Sheet
      {...headerProps}
      isDirty={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          {displacementLines.length > 0 && (
            <Notice tone="warning" icon="swap-horizontal" message={displacementLines.join('\n')} />
          )}
          <Button
            label={
              person ? t('assign.assignTo', { name: person.displayName }) : t('assign.choosePerson')
            }
            disabled={!person || beds.length === 0 || unassignment.isPending}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Group>
        {housekeepers.map((housekeeper) => (
          <ChoiceRow
            key={housekeeper.id}
            title={housekeeper.displayName}
            subtitle={describeLoad(t, findHeldBeds(view, housekeeper))}
            leading={<Avatar name={housekeeper.displayName} />}
            isChecked={housekeeper.id === person?.id}
            onPress={() => setPersonId(housekeeper.id)}
          />
        ))}
      </Group>
      <FormTextField
        multiline
        control={form.control}
        name="instructions"
        label={t('assign.instructions')}
        placeholder={t('assign.instructionsPlaceholder')}
        characterLimit={limits.textLength}
      />
      {holders.length > 0 && (
        <Button
          variant="dangerSoft"
          size="small"
          label={t('assign.unassign')}
          disabled={isSubmitting}
          isLoading={unassignment.isPending}
          onPress={unassignment.mutate}
        />
      )}
    </Sheet>
  );
}
