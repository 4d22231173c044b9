import { parseXML } from '@borgar/simple-xml';
import { strFromU8, unzipSync } from 'fflate';

/**
 * A workbook names its built-in formats by number alone, and these numbers follow the computer's region.
 * The reader leaves them out or takes them as American, so they are given here as they show in Korea.
 */
const KOREAN_FORMATS: [ids: number[], pattern: string][] = [
  [[5, 6, 42], '"₩"#,##0'],
  [[7, 8, 44], '"₩"#,##0.00'],
  [[14, 34, 35, 52, 53, 55, 56], 'yyyy-mm-dd'],
  [[22], 'yyyy-mm-dd h:mm'],
  [[27, 36, 50, 57], 'yyyy"年" mm"月" dd"日"'],
  [[28, 29, 51, 54, 58], 'mm-dd'],
  [[30], 'mm-dd-yy'],
  [[31], 'yyyy"년" mm"월" dd"일"'],
  [[32], 'h"시" mm"분"'],
  [[33], 'h"시" mm"분" ss"초"'],
];

/** For each cell style in turn, its pattern if it has a regional format that the workbook does not spell out. */
export function regionalFormats(workbook: Buffer): (string | undefined)[] {
  const [part] = Object.values(unzipSync(workbook, { filter: ({ name }) => /(^|\/)styles\.xml$/i.test(name) }));
  if (!part) return [];
  const styles = parseXML(strFromU8(part));
  const idsOf = (selector: string): number[] =>
    styles.querySelectorAll(selector).map((element) => Number(element.getAttribute('numFmtId')));
  const spelledOut = idsOf('numFmts > numFmt');
  return idsOf('cellXfs > xf').map((id) =>
    spelledOut.includes(id) ? undefined : KOREAN_FORMATS.find(([ids]) => ids.includes(id))?.[1],
  );
}
