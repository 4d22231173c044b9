import { label, ownRoute, route } from '../kit/arrows';
import { RING, ringPoints, roundabout } from '../kit/junctions';
import { lane } from '../kit/roads';
import { HEADING, diagram, polar } from '../kit/svg';
import type { View } from '../kit/svg';
import { car, you } from '../kit/vehicles';

const VIEW: View = { centre: [0, 14], zoom: 1.2 };

export const ROUNDABOUTS: Record<string, string> = {
  'road-roundabout-entry.svg': diagram(VIEW, [
    roundabout(),
    route(ringPoints(202, 170)),
    car(polar(RING, 230), { heading: 140, name: 'A', colour: 'red' }),
    car([124, -18], { heading: HEADING.left, name: 'B' }),
    you([lane(1), 106]),
  ]),
  'road-roundabout-paths.svg': diagram(VIEW, [
    roundabout(),
    ownRoute([[lane(1), 84], [lane(1), 62], ...ringPoints(190, 265), [-70, -10], [-104, -10]]),
    ownRoute([[lane(1), 84], [lane(1), 62], ...ringPoints(140, -45), [-58, -26], [-104, -26]]),
    label(polar(RING, 225), 'A'),
    label(polar(RING, 45), 'B'),
    you([lane(1), 110]),
  ]),
  'road-roundabout-exit.svg': diagram({ centre: [0, -8], zoom: 1.2 }, [
    roundabout(),
    ownRoute([...ringPoints(84, 40), [lane(1), -64], [lane(1), -104]]),
    you(polar(RING, 112), { heading: 22 }),
    car([104, -18], { heading: HEADING.left, name: 'A', colour: 'red' }),
  ]),
};
