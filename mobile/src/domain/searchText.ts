/** Returns `text` trimmed, in lower case and without accents, so that "malaga" finds "Málaga". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}
