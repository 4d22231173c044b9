import { COLOUR } from './palette';

/** A place on the ground. The origin is the middle of the road or junction, and y grows down the picture. */
export type Point = readonly [x: number, y: number];

/** The ground point shown in the middle of the picture, and the magnification. */
export type View = { centre: Point; zoom: number };

type Attributes = Record<string, string | number>;

/** Degrees clockwise from the top of the picture. */
export const HEADING = { up: 0, right: 90, down: 180, left: 270 } as const;

/** A distance from the origin that lies outside every view. */
export const FAR = 320;

const round = (value: number): number => Math.round(value * 100) / 100;

function element(name: string, attributes: Attributes, content = ''): string {
  const list = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${typeof value === 'number' ? round(value) : value}"`)
    .join('');
  return content ? `<${name}${list}>${content}</${name}>` : `<${name}${list}/>`;
}

export function outline(stroke: string, width: number): Attributes {
  return { stroke, 'stroke-width': width, 'stroke-linejoin': 'round' };
}

export function rect([x, y]: Point, width: number, height: number, fill: string, extra: Attributes = {}): string {
  return element('rect', { x, y, width, height, fill, ...extra });
}

/** A rectangle placed by its centre. */
export function box([x, y]: Point, width: number, height: number, fill: string, extra: Attributes = {}): string {
  return rect([x - width / 2, y - height / 2], width, height, fill, extra);
}

export function circle([cx, cy]: Point, r: number, fill: string, extra: Attributes = {}): string {
  return element('circle', { cx, cy, r, fill, ...extra });
}

export function shape(d: string, fill: string, extra: Attributes = {}): string {
  return element('path', { d, fill, ...extra });
}

export function stroke(d: string, colour: string, width: number, extra: Attributes = {}): string {
  return shape(d, 'none', { ...outline(colour, width), ...extra });
}

export const ROUND_ENDS: Attributes = { 'stroke-linecap': 'round' };

export function pair([x, y]: Point): string {
  return `${round(x)} ${round(y)}`;
}

export function through(points: Point[]): string {
  return `M${points.map(pair).join('L')}`;
}

/** Text centred on a point. */
export function text([x, y]: Point, words: string, size: number, fill: string): string {
  const font = { 'font-family': 'NanumGothic', 'font-weight': 800, 'font-size': size };
  return element('text', { x, y: y + size * 0.36, fill, 'text-anchor': 'middle', ...font }, words);
}

/** Moves parts that were drawn at the origin, facing up, to a place and heading. */
export function place(at: Point, parts: string[], heading = 0, scale = 1): string {
  const transform = `translate(${pair(at)}) rotate(${round(heading)}) scale(${scale})`;
  return element('g', { transform }, parts.join(''));
}

export function polar(radius: number, heading: number): Point {
  const angle = (heading * Math.PI) / 180;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)];
}

/** Short strokes around the origin, which show that a lamp is flashing. */
export function rays(inner: number, outer: number, headings: number[], colour: string): string {
  const strokes = headings.map((heading) => through([polar(inner, heading), polar(outer, heading)]));
  return stroke(strokes.join(''), colour, 2, ROUND_ENDS);
}

export function diagram({ centre: [x, y], zoom }: View, parts: string[]): string {
  const ground = rect([0, 0], 400, 300, COLOUR.grass);
  const scene = place([200 - x * zoom, 150 - y * zoom], parts, 0, zoom);
  return element('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox: '0 0 400 300' }, ground + scene);
}
