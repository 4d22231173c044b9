import { CROSSINGS } from './scenes/crossings';
import { EXPRESSWAYS } from './scenes/expressways';
import { KERBSIDE } from './scenes/kerbside';
import { LANES } from './scenes/lanes';
import { OPEN_JUNCTIONS } from './scenes/openJunctions';
import { OVERTAKING } from './scenes/overtaking';
import { ROUNDABOUTS } from './scenes/roundabouts';
import { SIGNALLED_JUNCTIONS } from './scenes/signalledJunctions';
import { STREETS } from './scenes/streets';
import { TURNS } from './scenes/turns';

/** Every road diagram as SVG text, by the file name that a question gives in `picture.file`. */
export const DIAGRAMS: Record<string, string> = {
  ...SIGNALLED_JUNCTIONS,
  ...TURNS,
  ...OPEN_JUNCTIONS,
  ...ROUNDABOUTS,
  ...CROSSINGS,
  ...STREETS,
  ...LANES,
  ...OVERTAKING,
  ...KERBSIDE,
  ...EXPRESSWAYS,
};
