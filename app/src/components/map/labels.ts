import {overlaps, type Box, type Point, type Size} from './geometry';

interface Spot extends Point {
  name: string;
}

export interface Label extends Spot {
  box: Box;
}

export const END_FONT_SIZE = 12;
export const TOWN_FONT_SIZE = 10;

// SVG text can't be measured before it is drawn, so this is a generous average letter.
const LETTER_WIDTH = 0.56;
const EDGE = 6;
const MAX_TOWNS = 7;
const MAX_NAME_LENGTH = 24;

const square = ({x, y}: Point, radius: number): Box => ({
  x: x - radius,
  y: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

const grown = ({x, y, width, height}: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

/** Where a label could sit beside a point, `gap` away, in order of preference. */
function boxesBeside({x, y}: Point, {width, height}: Size, gap: number): Box[] {
  const [left, centre, right] = [x - gap - width, x - width / 2, x + gap];
  const [above, level, below] = [y - gap - height, y - height / 2, y + gap];
  return [
    {x: right, y: level},
    {x: left, y: level},
    {x: centre, y: above},
    {x: centre, y: below},
    {x: x - width, y: below},
    {x: x - width, y: above},
    {x, y: below},
    {x, y: above},
  ].map(corner => ({...corner, width, height}));
}

const keptIn = (box: Box, view: Size): Box => ({
  ...box,
  x: Math.max(EDGE, Math.min(box.x, view.width - EDGE - box.width)),
  y: Math.max(EDGE, Math.min(box.y, view.height - EDGE - box.height)),
});

/** Small boxes all along a line, for labels to keep off. */
function boxesAlong(line: readonly Point[]): Box[] {
  return line.flatMap((to, index) => {
    const from = line[index - 1] ?? to;
    const steps = Math.max(1, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / 5));
    return Array.from({length: steps}, (_, step) => {
      const share = (step + 1) / steps;
      return square({x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share}, 3);
    });
  });
}

const shortened = (name: string) =>
  name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1).trimEnd()}…` : name;

const hits = (box: Box, others: Box[]) => others.filter(other => overlaps(box, other)).length;

/**
 * The leg's `ends` are always named, wherever that hides least. `towns`, the most important first,
 * are named only where they touch no other name, marker or part of the route.
 */
export function placeLabels(view: Size, route: readonly Point[], ends: Spot[], towns: Spot[]) {
  const road = boxesAlong(route);
  const taken = ends.map(end => square(end, 10));

  const endLabels = ends.map((end): Label => {
    const name = shortened(end.name);
    const size = {width: name.length * END_FONT_SIZE * LETTER_WIDTH + 16, height: 24};
    const cost = (box: Box) => hits(box, taken) * road.length + hits(box, road);
    const box = boxesBeside(end, size, 13)
      .map(option => keptIn(option, view))
      .reduce((best, option) => (cost(option) < cost(best) ? option : best));
    taken.push(box);
    return {...end, name, box};
  });

  const townLabels: Label[] = [];
  const named = new Set(ends.map(({name}) => name));
  for (const town of towns) {
    if (townLabels.length === MAX_TOWNS) break;
    const dot = square(town, 3);
    if (named.has(town.name) || hits(grown(dot, 4), taken) > 0) continue;
    const size = {width: town.name.length * TOWN_FONT_SIZE * LETTER_WIDTH, height: 13};
    const box = boxesBeside(town, size, 7).find(option => {
      const {x, y} = keptIn(option, view);
      const fits = x === option.x && y === option.y;
      return fits && hits(grown(option, 9), taken) === 0 && hits(option, road) === 0;
    });
    if (!box) continue;
    named.add(town.name);
    taken.push(box, dot);
    townLabels.push({...town, box});
  }
  return {endLabels, townLabels};
}
