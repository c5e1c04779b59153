import { createRequire } from 'node:module';

import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from './geometry';
import type { Layer } from './layer';
import { PAPER } from './palette';

const FONT_VARIANTS = { regular: '400Regular', italic: '400Regular_Italic', bold: '600SemiBold' };

export interface TextStyle {
  size?: number;
  color?: string;
  outlineColor?: string;
  font?: keyof typeof FONT_VARIANTS;
  align?: 'left' | 'center' | 'right';
}

export function registerFonts(): void {
  const require = createRequire(import.meta.url);
  for (const [font, variant] of Object.entries(FONT_VARIANTS)) {
    const path = require.resolve(`@expo-google-fonts/fraunces/${variant}/Fraunces_${variant}.ttf`);
    GlobalFonts.registerFromPath(path, `fraunces-${font}`);
  }
}

function formatFont({ size = 34, font = 'bold' }: TextStyle): string {
  return `${size}px "fraunces-${font}"`;
}

/** `at` is the vertical middle of the text. */
export function createText(text: string, at: Point, style: TextStyle = {}): Layer {
  return (context) => {
    context.font = formatFont(style);
    context.textAlign = style.align ?? 'center';
    context.textBaseline = 'middle';
    if (style.outlineColor) {
      context.strokeStyle = style.outlineColor;
      context.lineWidth = 7;
      context.lineJoin = 'round';
      context.strokeText(text, ...at);
    }
    context.fillStyle = style.color ?? PAPER;
    context.fillText(text, ...at);
  };
}

export function wrapText(
  context: SKRSContext2D,
  text: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  context.font = formatFont(style);
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    const candidate = `${line} ${word}`.trim();
    if (line && context.measureText(candidate).width > maxWidth) {
      lines.push(line);
      line = word;
    } else {
      line = candidate;
    }
  }
  return [...lines, line];
}
