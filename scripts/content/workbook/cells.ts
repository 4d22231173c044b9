/** `shown` is the value in its number format. `fault` says why the cell has no text to import. */
export type Cell = { value: string | number | boolean; shown: string; isDate?: boolean; fault?: string };

/** Without stray, repeated, non-breaking or invisible spaces. Line breaks stay. */
function tidied(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** A cell's text as the spreadsheet shows it. */
export function textOf(cell: Cell | undefined): string {
  return tidied(cell?.shown ?? '');
}

/** An id or a key as it is stored, since a number format could round 1.3 into a key or put a comma in an id. */
export function codeOf(cell: Cell | undefined): string {
  return tidied(String(cell?.value ?? ''));
}

/** For comparing names and codes: letter case and full-width forms make no difference. */
export function folded(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

export function itemsOf(text: string): string[] {
  return text
    .normalize('NFKC')
    .split(/[\s,;/|、]+/)
    .filter(Boolean);
}
