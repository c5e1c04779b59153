import type { CategoryTheme } from '../category-themes';
import { mapRange } from '../drawing/geometry';
import { groupLayers, type Layer } from '../drawing/layer';
import { DARK_BRASS, DIVIDER, INK, PAPER } from '../drawing/palette';
import { createRectangle } from '../drawing/shapes';
import { createText, type TextStyle, wrapText } from '../drawing/text';
import { getProgress } from '../drawing/timing';
import type { Scene } from '../storyboard';

export const PANEL_WIDTH = 480;

const MARGIN = 44;
const TEXT_WIDTH = PANEL_WIDTH - 2 * MARGIN + 10;
const TEXT_TOP = 132;
const TEXT_BOTTOM = 645;
const PARAGRAPH_GAP = 14;
const PROGRESS_TOP = 668;
const PROGRESS_GAP = 8;

/** Throws a RangeError at draw time if the text extends below TEXT_BOTTOM. */
export function createCaption(scene: Scene, theme: CategoryTheme): Layer {
  const paragraphs: { text: string; lineHeight: number; style: TextStyle }[] = [
    { text: scene.kicker, lineHeight: 38, style: { size: 34, font: 'italic', color: DARK_BRASS } },
    { text: scene.title, lineHeight: 61, style: { size: 54, color: theme.titleColor } },
    { text: scene.body, lineHeight: 52, style: { size: 40, font: 'regular', color: INK } },
  ];
  return (context, seconds) => {
    let top = TEXT_TOP;
    for (const { text, lineHeight, style } of paragraphs) {
      for (const line of wrapText(context, text, style, TEXT_WIDTH)) {
        createText(line, [MARGIN, top + lineHeight / 2], { ...style, align: 'left' })(
          context,
          seconds,
        );
        top += lineHeight;
      }
      top += PARAGRAPH_GAP;
    }
    if (top > TEXT_BOTTOM) {
      throw new RangeError(
        `Caption "${scene.title}" must end above y=${TEXT_BOTTOM}, ends at y=${top}`,
      );
    }
  };
}

/** The caption panel's background, category name and one progress bar per scene. */
export function createPanel(
  theme: CategoryTheme,
  sceneCount: number,
  elapsedScenes: number,
): Layer {
  const step = (PANEL_WIDTH - 2 * MARGIN + PROGRESS_GAP) / sceneCount;
  const width = step - PROGRESS_GAP;
  const bars = mapRange(sceneCount, (index) => {
    const left = MARGIN + index * step;
    const filledWidth = width * getProgress(elapsedScenes, index, 1);
    return groupLayers(
      createRectangle([left, PROGRESS_TOP, width, 6], { fill: DIVIDER }, 3),
      createRectangle([left, PROGRESS_TOP, filledWidth, 6], { fill: theme.titleColor }, 3),
    );
  });
  return groupLayers(
    createRectangle([0, 0, PANEL_WIDTH, 720], { fill: PAPER }),
    createText(theme.label, [MARGIN, 62], { size: 28, color: theme.titleColor, align: 'left' }),
    ...bars,
  );
}
