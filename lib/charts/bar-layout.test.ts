import { calculateBarLayout } from '@/lib/charts/bar-layout';

function layOutValues(values: number[]) {
  const items = values.map((value) => ({ value }));
  return calculateBarLayout(items, { maxRowLength: 120, maxHeight: 120 });
}

describe('calculateBarLayout', () => {
  it('centres the row on the origin', () => {
    expect(layOutValues([90, 85, 100]).bars.map((bar) => bar.x)).toEqual([-40, 0, 40]);
  });

  it('scales heights from the first tick to the highest value', () => {
    expect(layOutValues([90, 85, 100]).bars.map((bar) => bar.height)).toEqual([80, 60, 120]);
  });

  it('gives equal values the full height', () => {
    expect(layOutValues([90, 90]).bars.map((bar) => bar.height)).toEqual([120, 120]);
  });

  it.each([
    [
      [85, 100],
      [70, 80, 90, 100],
    ],
    [
      [72, 160],
      [60, 90, 120, 150],
    ],
  ])('gives %j the ticks %j', (values, expectedTicks) => {
    expect(layOutValues(values).ticks.map((tick) => tick.value)).toEqual(expectedTicks);
  });
});
