import type { RoomType } from '../../api/types';
import { SegmentedControl } from '../../components/ui';
import { useTranslation } from '../../locales';

export const ROOM_TYPES = ['dorm', 'private'] as const satisfies RoomType[];

type Props = { value: RoomType; onChange: (type: RoomType) => void };

export function RoomTypeControl({ value, onChange }: Props) {
  const { t } = useTranslation();
  const options = ROOM_TYPES.map((type) => ({
    value: type,
    label: t(`building.roomTypes.${type}`),
  }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
