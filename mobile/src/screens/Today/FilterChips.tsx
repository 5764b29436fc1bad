import { ChipRow } from '../../components/ui';
import { getBeds } from '../../domain/bedGroups';
import { BOARD_FILTERS, FILTER_PREDICATES, type BoardFilter } from '../../domain/boardFilter';
import type { BoardView } from '../../domain/boardView';
import { useTranslation } from '../../locales';

type Props = { view: BoardView; filter: BoardFilter; onChange: (filter: BoardFilter) => void };

export function FilterChips({ view, filter, onChange }: Props) {
  const { t } = useTranslation();
  const beds = getBeds(view.rooms);
  const options = BOARD_FILTERS.map((value) => ({
    value,
    label: t(`today.filters.${value}`, { count: beds.filter(FILTER_PREDICATES[value]).length }),
  }));

  return <ChipRow options={options} value={filter} onChange={onChange} />;
}
