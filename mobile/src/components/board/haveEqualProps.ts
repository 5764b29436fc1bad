import { shallow } from 'zustand/shallow';

/** A `memo` comparison that looks one level into each prop, so a rebuilt array counts as equal. */
export function haveEqualProps<Props extends object>(previous: Props, next: Props): boolean {
  const names = Object.keys({ ...previous, ...next }) as (keyof Props)[];
  return names.every((name) => shallow(previous[name], next[name]));
}
