import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'role' | 'trailing' | 'aria-checked'> & {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
};

export function ChoiceRow({ role = 'radio', isChecked, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}
