import { BED_STATE_APPEARANCE } from '../../components/bedAppearance';
import { ActionTiles } from '../../components/board/ActionTiles';
import type { BedMark } from '../../domain/checkOuts';
import { useTranslation } from '../../locales';

const TOOLS = [
  { mark: 'toClean', labelKey: 'today.checkOuts.checkOut', ...BED_STATE_APPEARANCE.toClean },
  {
    mark: 'lateCheckout',
    labelKey: 'common.bedStates.lateCheckout',
    ...BED_STATE_APPEARANCE.lateCheckout,
  },
  {
    mark: 'earlyCheckin',
    labelKey: 'common.bedStates.earlyCheckin',
    ...BED_STATE_APPEARANCE.earlyCheckin,
  },
  { mark: 'empty', labelKey: 'today.checkOuts.empty', tone: 'success', icon: 'sparkles' },
] as const;

type Props = { tool: BedMark; counts: Record<BedMark, number>; onChange: (tool: BedMark) => void };

/** Chooses the mark that the next taps set, and counts the beds that have each. */
export function ToolPicker({ tool, counts, onChange }: Props) {
  const { t } = useTranslation();
  const actions = TOOLS.map(({ mark, labelKey, tone, icon }) => ({
    label: t(labelKey),
    tone,
    icon,
    count: counts[mark],
    isSelected: mark === tool,
    onPress: () => onChange(mark),
  }));

  return <ActionTiles actions={actions} />;
}
