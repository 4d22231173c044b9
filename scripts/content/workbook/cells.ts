export type Cell = string | number | boolean | Date | null;

/** Spreadsheets hold 15 significant digits; the rest is binary noise, as in 0.30000000000000004. */
const SIGNIFICANT_DIGITS = 15;

/** A cell's text without stray, repeated, non-breaking or invisible spaces. Line breaks inside it stay. */
export function textOf(cell: Cell | undefined): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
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
