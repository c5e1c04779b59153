import type { Bar } from '@/lib/charts/bar-geometry';

const MAX_BAR_SPACING = 68;
const BAR_WIDTH_FRACTION = 0.62;
const TICK_UNIT = 10;
const MAX_INTERVAL_COUNT = 4;
/** The least distance from the axis minimum to the lowest value, so that every bar has height. */
const MIN_BAR_VALUE = 8;

type AxisTick = { value: number; height: number };

export type BarLayout<Item> = {
  bars: (Bar & { item: Item })[];
  /** The distance between the centres of adjacent bars. */
  spacing: number;
  rowLength: number;
  /** From the ground up. */
  ticks: AxisTick[];
};

type BarLayoutLimits = { maxRowLength: number; maxHeight: number };

/** Lays out at least one item as a row centred on the origin, on an axis of round numbers. */
export function calculateBarLayout<Item extends { value: number }>(
  items: Item[],
  { maxRowLength, maxHeight }: BarLayoutLimits,
): BarLayout<Item> {
  const values = items.map((item) => item.value);
  const axisMax = Math.max(...values);
  const axisMin = Math.floor((Math.min(...values) - MIN_BAR_VALUE) / TICK_UNIT) * TICK_UNIT;
  const tickStep = Math.ceil((axisMax - axisMin) / MAX_INTERVAL_COUNT / TICK_UNIT) * TICK_UNIT;
  const getHeight = (value: number): number =>
    ((value - axisMin) / (axisMax - axisMin)) * maxHeight;

  const ticks: AxisTick[] = [];
  for (let value = axisMin; value <= axisMax; value += tickStep) {
    ticks.push({ value, height: getHeight(value) });
  }
  const spacing = Math.min(MAX_BAR_SPACING, maxRowLength / items.length);
  const bars = items.map((item, index) => ({
    item,
    x: (index - (items.length - 1) / 2) * spacing,
    width: spacing * BAR_WIDTH_FRACTION,
    height: getHeight(item.value),
  }));
  return { bars, spacing, rowLength: spacing * items.length, ticks };
}
