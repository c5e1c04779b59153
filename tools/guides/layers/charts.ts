import type { Point } from '../drawing/geometry';
import { groupLayers, type Layer } from '../drawing/layer';
import { BRASS, DARK_BRASS, DIVIDER, INK, MINT, PAPER, PINE } from '../drawing/palette';
import { createPath, createRectangle } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateProgress, fadeIn, scaleIn } from '../drawing/timing';

interface Bar {
  label: string;
  value: number;
  color?: string;
}

interface Table {
  title: string;
  header: string[];
  rows: string[][];
  /** Seconds between the appearance of consecutive cells. */
  interval: number;
  isHighlighted?: (rowIndex: number, columnIndex: number) => boolean;
}

function createChartTitle(title: string, y: number): Layer {
  return createText(title, [400, y], { font: 'italic', size: 36, color: BRASS });
}

/** Horizontal bars from a zero baseline, which grow one after another over five seconds. */
export function animateBars(title: string, bars: Bar[]): Layer {
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const rowHeight = Math.min(110, 520 / bars.length);
  const top = 400 - (rowHeight * (bars.length - 1)) / 2;
  const rows = bars.map(({ label, value, color = MINT }, index) => {
    const start = 0.5 + (index * 5) / bars.length;
    const y = top + index * rowHeight;
    const bar = animateProgress(start, 1.1, (progress) => {
      const width = (380 * progress * value) / maxValue;
      return groupLayers(
        createRectangle([240, y - 23, width, 46], { fill: color }, 8),
        createText(String(Math.round(value * progress)), [256 + width, y], {
          align: 'left',
          color,
        }),
      );
    });
    return groupLayers(createText(label, [220, y], { align: 'right' }), fadeIn(start, bar));
  });
  return groupLayers(createChartTitle(title, top - 95), ...rows);
}

/** A paper card whose cells appear in reading order. The first column holds the row labels. */
export function animateTable({ title, header, rows, interval, isHighlighted }: Table): Layer {
  const rowHeight = 88;
  const height = rowHeight * (rows.length + 1);
  const top = 385 - height / 2;
  const valueCount = header.length - 1;
  const getCellCenter = (rowIndex: number, columnIndex: number): Point => [
    columnIndex === 0 ? 132 : 226 + ((columnIndex - 0.5) * 522) / valueCount,
    top + (rowIndex + 1.5) * rowHeight,
  ];
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((text, columnIndex) => {
      const center = getCellCenter(rowIndex, columnIndex);
      if (columnIndex === 0) {
        return createText(text, center, { color: PINE, size: 32 });
      }
      const width = Math.min(140, 522 / valueCount - 6);
      const highlight = createRectangle(
        [-width / 2, -32, width, 62],
        { fill: BRASS, opacity: isHighlighted?.(rowIndex, columnIndex) ? 1 : 0 },
        12,
      );
      const start = 0.3 + (rowIndex * valueCount + columnIndex) * interval;
      return scaleIn(start, center, highlight, createText(text, [0, 0], { color: INK, size: 38 }));
    }),
  );
  return groupLayers(
    createChartTitle(title, top - 52),
    createRectangle([36, top, 728, height], { fill: PAPER }, 18),
    ...rows.map((_, index) =>
      createPath(`M56 ${top + (index + 1) * rowHeight}H744`, {
        stroke: index === 0 ? INK : DIVIDER,
        width: 2,
      }),
    ),
    ...header.map((text, index) =>
      createText(text, getCellCenter(-1, index), { color: DARK_BRASS, size: 32 }),
    ),
    ...cells,
  );
}
