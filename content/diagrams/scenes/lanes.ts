import { label, ownRoute, route } from '../kit/arrows';
import { crossroads } from '../kit/junctions';
import { bicycleSymbol, laneArrow, roadLine, roadWords, uTurnZone } from '../kit/markings';
import { COLOUR } from '../kit/palette';
import { LANE, lane, road } from '../kit/roads';
import { cone, excavation } from '../kit/scenery';
import { laneSignal, mast, signal, uTurnSign } from '../kit/signals';
import { FAR, HEADING, diagram, place, rect } from '../kit/svg';
import type { View } from '../kit/svg';
import { car, lorry, motorcycle, you } from '../kit/vehicles';

const VIEW: View = { centre: [10, 0], zoom: 1.35 };

export const LANES: Record<string, string> = {
  'road-works-solid-line.svg': diagram(VIEW, [
    road({ lanes: 2, divider: 'solid' }),
    excavation([lane(2) + 3, -72]),
    cone([65, -18]),
    cone([54, -28]),
    cone([44, -40]),
    cone([40, -64]),
    cone([40, -90]),
    you([lane(2), 62]),
  ]),
  'road-u-turn-zone.svg': diagram({ centre: [10, 0], zoom: 1.2 }, [
    road({ lanes: 3 }),
    uTurnZone([-62, 10]),
    laneArrow([lane(1), 30], 'uTurn'),
    uTurnSign([138, -30]),
    label([lane(1), 62], 'A'),
    label([lane(1), -26], 'B'),
    label([lane(2), -26], 'C'),
    label([lane(1), -96], 'D'),
    you([lane(1), 100]),
  ]),
  'road-bus-lane-turn.svg': diagram({ centre: [36, 0], zoom: 1.2 }, [
    road({ lanes: 3, divider: 'none' }),
    rect([3 * LANE + 1, -118], FAR, 72, COLOUR.pavement),
    rect([3 * LANE - 2, -104], FAR, 44, COLOUR.asphalt),
    roadLine(LANE, 'dashed', COLOUR.white),
    roadLine(2 * LANE, 'dashed', COLOUR.busLane, [-136, -4]),
    roadLine(2 * LANE, 'solid', COLOUR.busLane, [0, FAR]),
    roadWords([lane(3), 86], ['버스', '전용']),
    ownRoute([
      [lane(2), 76],
      [lane(2), 68],
      [lane(3), 52],
      [lane(3), 22],
    ]),
    ownRoute([
      [lane(2), 76],
      [lane(2), -14],
      [lane(3), -44],
      [lane(3), -72],
      [150, -72],
    ]),
    label([lane(3), 38], 'A'),
    label([124, -72], 'B'),
    you([lane(2), 100]),
  ]),
  'road-motorcycle-closing.svg': diagram(VIEW, [
    road({ lanes: 2 }),
    lorry([lane(2), -72]),
    ownRoute([
      [lane(2), 4],
      [lane(2), -4],
      [26, -26],
    ]),
    you([lane(2), 28], { indicator: 'left' }),
    route([
      [lane(1), 52],
      [lane(1), 8],
    ]),
    motorcycle([lane(1), 74]),
    label([lane(1), 100], 'A'),
  ]),
  'road-queue-beside-cycle-lane.svg': diagram({ centre: [10, 0], zoom: 1.3 }, [
    road({ lanes: 2, divider: 'none' }),
    roadLine(LANE, 'solid', COLOUR.busLane),
    place([lane(2), -30], [bicycleSymbol([0, 0])], 0, 1.3),
    roadWords([lane(2), -6], ['자전거', '전용'], 10),
    car([lane(1), -86], { braking: true, colour: 'green' }),
    car([lane(1), -34], { braking: true }),
    car([lane(1), 18], { braking: true, colour: 'red' }),
    you([lane(1), 78]),
  ]),
  'road-reversible-lanes.svg': diagram({ centre: [0, 0], zoom: 1.35 }, [
    road({ lanes: 2, centre: 'none', divider: 'none' }),
    ...[-LANE, 0, LANE].map((x) => roadLine(x, 'dashed', COLOUR.yellow)),
    mast([0, -66], 82),
    mast([0, -66], -82),
    ...[-2, -1, 1, 2].map((number) => laneSignal([lane(number), -66], number >= -1)),
    ...[...'ABCD'].map((letter, index) => label([lane(-2) + index * LANE, -26], letter)),
    you([lane(2), 62]),
  ]),
  'road-queue-cutting-in.svg': diagram({ centre: [20, 82], zoom: 0.98 }, [
    crossroads({ along: 2, across: 1, divider: 'dashed' }),
    signal([36, -50], { lit: ['red'], poleX: 82 }),
    car([lane(2), 76], { braking: true, colour: 'green' }),
    car([lane(2), 158], { braking: true, name: 'A' }),
    car([lane(2), 208], { braking: true, colour: 'red' }),
    ownRoute([
      [lane(1), 158],
      [lane(1), 136],
      [44, 120],
    ]),
    you([lane(1), 184], { indicator: 'right' }),
  ]),
  'road-beside-lorry.svg': diagram({ centre: [36, 0], zoom: 1.35 }, [
    road({ lanes: 3, setting: 'country' }),
    car([lane(-2), -50], { heading: HEADING.down }),
    lorry([lane(2), -8], { name: 'A' }),
    you([lane(3), 4]),
  ]),
};
