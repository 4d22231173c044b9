import { route } from '../kit/arrows';
import { LANE, bend, lane, road } from '../kit/roads';
import { riverAndParapets } from '../kit/scenery';
import { diagram } from '../kit/svg';
import type { View } from '../kit/svg';
import { car, lorry, you } from '../kit/vehicles';

const VIEW: View = { centre: [0, 0], zoom: 1.35 };
const OPEN_ROAD = road({ lanes: 1, centre: 'dashed', setting: 'country' });

export const OVERTAKING: Record<string, string> = {
  'road-bridge.svg': diagram(VIEW, [
    OPEN_ROAD,
    riverAndParapets(4, 184, LANE * 2),
    lorry([lane(1), -34], { name: 'A' }),
    you([lane(1), 60]),
  ]),
  'road-car-ahead-overtaking.svg': diagram({ centre: [0, 0], zoom: 1.2 }, [
    OPEN_ROAD,
    lorry([lane(1), -78], { name: 'B' }),
    route([
      [2, -8],
      [lane(-1), -40],
      [lane(-1), -84],
    ]),
    car([12, 16], { heading: -16, name: 'A', colour: 'red', indicator: 'left' }),
    you([lane(1), 92]),
  ]),
  'road-being-overtaken.svg': diagram(VIEW, [
    OPEN_ROAD,
    route([
      [lane(-1), 24],
      [lane(-1), -36],
      [lane(1), -68],
      [lane(1), -90],
    ]),
    car([lane(-1), 50], { name: 'A', colour: 'red' }),
    you([lane(1), 26]),
  ]),
  'road-bend.svg': diagram({ centre: [36, -14], zoom: 1.1 }, [bend(), you([lane(1), 76])]),
};
