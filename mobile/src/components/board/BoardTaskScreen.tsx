import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import type { BoardView } from '../../domain/boardView';
import { useBoard } from '../../hooks/useBoard';
import { useTranslation } from '../../locales';
import { ScreenHeader } from '../ui';
import { BoardGate } from './BoardGate';

type Props = { title: string; hint: string; children: (view: BoardView) => ReactNode };

/** A screen pushed from Today that edits the board. A new day discards the state of `children`. */
export function BoardTaskScreen({ title, hint, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStale } = useBoard();
  // A notice in the list would move the beds under the finger whenever the connection drops.
  const subtitle = isStale ? t('today.stale') : hint;
  const header = <ScreenHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />;

  return (
    <BoardGate header={header}>
      {(view) => (
        <Fragment key={view.date}>
          {header}
          {children(view)}
        </Fragment>
      )}
    </BoardGate>
  );
}
