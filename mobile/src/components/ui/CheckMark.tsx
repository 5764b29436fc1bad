import { Icon } from './Icon';

/** The selection indicator of a row or a card. The control around it carries the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return isChecked ? (
    <Icon name="checkmark-circle" size={26} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="textSecondary" />
  );
}
