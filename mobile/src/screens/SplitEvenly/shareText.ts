import { describeFloors } from '../../components/board/bedText';
import { getBeds } from '../../domain/bedGroups';
import type { PersonShare } from '../../domain/split';
import type { Translate } from '../../locales';

/** Returns the floors and the bed total of `share`, as the props of a row. */
export function getShareTexts(t: Translate, { allGroups }: PersonShare) {
  return {
    subtitle: describeFloors(t, allGroups),
    value: t('common.bedCount', { count: getBeds(allGroups).length }),
  };
}
