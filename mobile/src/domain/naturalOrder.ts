const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Compares names with their numbers taken by value, so "Room 2" precedes "Room 10". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}
