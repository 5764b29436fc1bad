import { getBeds } from '../../domain/bedGroups';
import { describeFloors } from '../../domain/describeBeds';
import type { PersonShare } from '../../domain/split';
import { joinFacts } from '../../domain/text';
import type { Translate } from '../../locales';

/** "6 beds, Second floor" */
export function describeShare(t: Translate, { allGroups }: PersonShare): string {
  const total = t('common.bedCount', { count: getBeds(allGroups).length });
  return joinFacts(total, describeFloors(t, allGroups));
}
