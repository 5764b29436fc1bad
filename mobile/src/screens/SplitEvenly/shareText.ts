import { describeFloors, FACT_SEPARATOR } from '../../components/board/bedText';
import { getBeds } from '../../domain/bedGroups';
import type { PersonShare } from '../../domain/split';
import type { Translate } from '../../locales';

/** "9 beds · 3 already assigned · Ground floor" */
export function describeShare(t: Translate, { newGroups, allGroups }: PersonShare): string {
  const bedCount = getBeds(allGroups).length;
  const heldCount = bedCount - getBeds(newGroups).length;
  const facts = [
    t('common.bedCount', { count: bedCount }),
    heldCount > 0 && t('assign.split.held', { count: heldCount }),
    describeFloors(t, allGroups),
  ];
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}
