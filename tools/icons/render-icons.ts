import { mkdir, writeFile } from 'node:fs/promises';

import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { LIGHT_COLORS } from '../../constants/theme';
import { buildContourPath } from '../../lib/contour';

const OUTPUT_DIRECTORY = new URL('../../assets/', import.meta.url);
/** The artwork is drawn on a square of this many units, with the cup at the origin. */
const ARTWORK_SIZE = 1000;
const CUP_POSITION = { x: 480, y: 690 };
const FLAGSTICK_HEIGHT = 510;
const RING_ASPECT_RATIO = 0.46;

type Palette = { ring: string; pole: string; flag: string; cup: string };

const BRAND_PALETTE: Palette = {
  ring: LIGHT_COLORS.onBrandSecondary,
  pole: LIGHT_COLORS.onBrand,
  flag: LIGHT_COLORS.flag,
  cup: LIGHT_COLORS.brandShadow,
};
/** Android reads only the alpha channel of monochrome and notification icons. */
const MASK_PALETTE: Palette = { ring: 'white', pole: 'white', flag: 'white', cup: 'white' };

type IconSpec = {
  fileName: string;
  pixelSize: number;
  palette: Palette;
  /** The artwork's size as a fraction of the image. */
  scale: number;
  ringCount: number;
  ringSpacing: number;
  lineWidth: number;
  backgroundColor?: string;
};

const LAUNCHER_ICON = { pixelSize: 1024, palette: BRAND_PALETTE, ringSpacing: 125, lineWidth: 10 };

const ICON_SPECS: IconSpec[] = [
  {
    ...LAUNCHER_ICON,
    fileName: 'icon.png',
    scale: 1,
    ringCount: 10,
    backgroundColor: LIGHT_COLORS.brand,
  },
  // Android masks an adaptive icon to the middle two thirds of the image.
  { ...LAUNCHER_ICON, fileName: 'adaptive-icon.png', scale: 0.6, ringCount: 10 },
  {
    ...LAUNCHER_ICON,
    fileName: 'monochrome-icon.png',
    palette: MASK_PALETTE,
    scale: 0.52,
    ringCount: 2,
    ringSpacing: 150,
    lineWidth: 18,
  },
  {
    ...LAUNCHER_ICON,
    fileName: 'splash-icon.png',
    scale: 0.84,
    ringCount: 4,
    ringSpacing: 100,
    lineWidth: 7,
    // Expo's prebuild darkens translucent pixels when it composes the Android splash image.
    backgroundColor: LIGHT_COLORS.brand,
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    palette: MASK_PALETTE,
    scale: 1.25,
    ringCount: 1,
    ringSpacing: 270,
    lineWidth: 40,
  },
];

function drawRings(context: SKRSContext2D, spec: IconSpec): void {
  context.strokeStyle = spec.palette.ring;
  context.lineWidth = spec.lineWidth;
  for (let index = 0; index < spec.ringCount; index += 1) {
    context.globalAlpha = 0.8 * (1 - index / spec.ringCount) ** 1.5;
    context.stroke(new Path2D(buildContourPath((index + 1) * spec.ringSpacing, RING_ASPECT_RATIO)));
  }
  context.globalAlpha = 1;
}

function drawFlagstick(context: SKRSContext2D, { palette, lineWidth }: IconSpec): void {
  context.fillStyle = palette.cup;
  context.beginPath();
  context.ellipse(0, 0, 52, 22, 0, 0, 2 * Math.PI);
  context.fill();

  context.fillStyle = palette.flag;
  context.fill(new Path2D(`M0 ${-FLAGSTICK_HEIGHT}l320 105l-320 105Z`));

  context.strokeStyle = palette.pole;
  context.lineWidth = lineWidth + 16;
  context.lineCap = 'round';
  context.stroke(new Path2D(`M0 -6V${-FLAGSTICK_HEIGHT}`));
}

function renderIcon(spec: IconSpec): Buffer {
  const canvas = createCanvas(spec.pixelSize, spec.pixelSize);
  const context = canvas.getContext('2d');
  if (spec.backgroundColor) {
    context.fillStyle = spec.backgroundColor;
    context.fillRect(0, 0, spec.pixelSize, spec.pixelSize);
  }

  const pixelsPerUnit = (spec.pixelSize * spec.scale) / ARTWORK_SIZE;
  context.translate(spec.pixelSize / 2, spec.pixelSize / 2);
  context.scale(pixelsPerUnit, pixelsPerUnit);
  context.translate(CUP_POSITION.x - ARTWORK_SIZE / 2, CUP_POSITION.y - ARTWORK_SIZE / 2);
  drawRings(context, spec);
  drawFlagstick(context, spec);
  return canvas.toBuffer('image/png');
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const spec of ICON_SPECS) {
  await writeFile(new URL(spec.fileName, OUTPUT_DIRECTORY), renderIcon(spec));
}
