import { label, ownRoute, route } from '../kit/arrows';
import { bicycleSymbol, roadWords, stopLine, zebra } from '../kit/markings';
import { COLOUR } from '../kit/palette';
import { crossingCyclist, person } from '../kit/people';
import { LANE, lane, road } from '../kit/roads';
import { railway } from '../kit/scenery';
import { box, diagram, stroke } from '../kit/svg';
import type { View } from '../kit/svg';
import { car, lorry, you } from '../kit/vehicles';

const VIEW: View = { centre: [0, 0], zoom: 1.5 };

/** Clears the road's lines around a crossing and paints a stop line on each approach. */
function crossingPlace(lanes: number, y: number, surface: string = COLOUR.asphalt): string {
  const edge = lanes * LANE;
  return box([0, y], edge * 2 - 2, 48, surface) + stopLine([0, edge], y + 24) + stopLine([-edge, 0], y - 24);
}

export const CROSSINGS: Record<string, string> = {
  'road-pedestrian-at-kerb.svg': diagram(VIEW, [
    road({ lanes: 1 }),
    crossingPlace(1, -40),
    zebra([-LANE, LANE], -40),
    person([-44, -42], { facing: 'right' }),
    label([-68, -42], 'A'),
    ownRoute([
      [lane(1), 36],
      [lane(1), 12],
    ]),
    you([lane(1), 62]),
  ]),
  'road-school-zone-crossing.svg': diagram(VIEW, [
    road({ lanes: 1, surface: COLOUR.schoolZone }),
    crossingPlace(1, -52, COLOUR.schoolZone),
    zebra([-LANE, LANE], -52, COLOUR.yellow),
    roadWords([lane(1), 2], ['어린이', '보호구역'], 8.5),
    you([lane(1), 62]),
  ]),
  'road-stopped-at-crossing.svg': diagram({ centre: [0, 6], zoom: 1.35 }, [
    road({ lanes: 2 }),
    crossingPlace(2, -58),
    zebra([-2 * LANE, 2 * LANE], -58),
    lorry([lane(2), 9], { name: 'A', braking: true }),
    ownRoute([
      [lane(1), 56],
      [lane(1), 26],
    ]),
    you([lane(1), 82]),
  ]),
  'road-bicycle-crossing.svg': diagram(VIEW, [
    road({ lanes: 1 }),
    crossingPlace(1, -42),
    stroke(`M${-LANE} -57H${LANE}M${-LANE} -27H${LANE}`, COLOUR.white, 2),
    bicycleSymbol([-21, -42]),
    crossingCyclist([20, -41]),
    label([47, -42], 'A'),
    ownRoute([
      [lane(1), 38],
      [lane(1), 12],
    ]),
    you([lane(1), 64]),
  ]),
  'road-crossing-mid-block.svg': diagram(VIEW, [
    road({ lanes: 1 }),
    route([
      [-4, -46],
      [12, -46],
    ]),
    person([-17, -48], { facing: 'right' }),
    label([-17, -76], 'A'),
    ownRoute([
      [lane(1), 36],
      [lane(1), 12],
    ]),
    you([lane(1), 62]),
  ]),
  'road-level-crossing-queue.svg': diagram({ centre: [0, -6], zoom: 1.35 }, [
    road({ lanes: 1, setting: 'country' }),
    railway(5, LANE * 2),
    stopLine([0, LANE], 40),
    stopLine([-LANE, 0], -30),
    car([lane(1), -42], { name: 'A', braking: true }),
    car([lane(1), -91], { colour: 'green', braking: true }),
    you([lane(1), 68]),
  ]),
};
