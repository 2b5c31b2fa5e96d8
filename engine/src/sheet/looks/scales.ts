// Conditional formats that show where a number lies among the others.
import type { FormatRule } from '../model/setup';
import type { Look } from '../paint/scene';
import { mixed } from '../read/colors';
import type { RuleCells } from './rule-cells';

type Scale = (rule: FormatRule, cells: RuleCells) => (value: number) => Partial<Look>;

const [RED, AMBER, GREEN, GREY] = ['#D6452F', '#E0A100', '#3F9B63', '#7F7F7F'];
const ICON_COLORS: Record<number, string[]> = {
  3: [RED, AMBER, GREEN],
  4: [RED, AMBER, AMBER, GREEN],
  5: [RED, AMBER, AMBER, AMBER, GREEN],
};

/** From the lowest to the highest, by how the set's name starts. The other sets show as dots. */
const GLYPHS: [string, string][] = [
  ['3Arrows', '↓→↑'],
  ['4Arrows', '↓↘↗↑'],
  ['5Arrows', '↓↘→↗↑'],
  ['3Symbols', '✗!✓'],
  ['3Triangles', '▼▬▲'],
  ['3Flags', '⚑⚑⚑'],
  ['3Stars', '☆★★'],
  ['5Quarters', '○◔◑◕●'],
];

/** How far a value is on the way from one number to another, from 0 to 1. */
function shareBetween(from: number, to: number, value: number): number {
  return to > from ? Math.max(0, Math.min(1, (value - from) / (to - from))) : 1;
}

const colorScale: Scale = ({ thresholds, colors }, cells) => {
  const stops = thresholds.map((threshold) => cells.numberAt(threshold));
  return (value) => {
    const index = stops.length > 2 && value > (stops[1] ?? 0) ? 1 : 0;
    const [from = 0, to = 0] = stops.slice(index);
    const [low = '#FFFFFF', high = low] = colors.slice(index);
    return { fill: mixed(low, high, shareBetween(from, to, value)) };
  };
};

const dataBar: Scale = ({ thresholds, colors: [color = '#638EC6'], hidesValue }, cells) => {
  const [lowest = 0, to = 0] = thresholds.map((threshold) => cells.numberAt(threshold));
  const from = thresholds[0]?.type === 'min' ? Math.min(0, lowest) : lowest;
  const zero = from < 0 ? shareBetween(from, to, 0) : 0;
  return (value) => {
    const end = shareBetween(from, to, value);
    const bar = {
      from: Math.min(zero, end),
      to: Math.max(zero, end),
      color: mixed(end < zero ? RED : color, '#FFFFFF', 0.35),
    };
    return { bar, hidesValue };
  };
};

const iconSet: Scale = ({ thresholds, iconSet: name, isReversed, hidesValue }, cells) => {
  const steps = thresholds.map((threshold) => ({ ...threshold, from: cells.numberAt(threshold) }));
  const glyphs = GLYPHS.find(([start]) => name.startsWith(start))?.[1];
  return (value) => {
    const reached = Math.max(
      0,
      steps.findLastIndex(({ from, isInclusive }) => value > from || (isInclusive && value === from)),
    );
    const index = isReversed ? steps.length - 1 - reached : reached;
    const color = /Gray|Quarters/.test(name) ? GREY : (ICON_COLORS[steps.length]?.[index] ?? GREY);
    // The selector keeps phones from drawing an arrow as an emoji.
    return { icon: { glyph: `${glyphs?.[index] ?? '●'}\uFE0E`, color }, hidesValue };
  };
};

export const SCALES = new Map(Object.entries({ colorScale, dataBar, iconSet }));
