import { describeFloors } from '../../components/board/bedText';
import { getBeds } from '../../domain/bedGroups';
import type { PersonShare } from '../../domain/split';
import type { Translate } from '../../locales';

/** "6 beds, Second floor" */
export function describeShare(t: Translate, { allGroups }: PersonShare): string {
  const total = t('common.bedCount', { count: getBeds(allGroups).length });
  return [total, describeFloors(t, allGroups)].filter(Boolean).join(', ');
}
