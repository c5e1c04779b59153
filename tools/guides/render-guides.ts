import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { findGuide, GUIDES } from '../../server/src/guides/catalogue';
import { CATEGORY_THEMES } from './category-themes';
import { getContentPath } from './content-path';
import { registerFonts } from './drawing/text';
import { composeScenes } from './output/frames';
import { writeContactSheet, writePoster } from './output/images';
import { writeVideo } from './output/video';
import { getStoryboard } from './storyboards';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { preview: { type: 'string' } },
});

/** With `previewDirectory`, writes a contact sheet and the poster there and encodes no video. */
async function renderGuide(id: string, previewDirectory: string | undefined): Promise<void> {
  const guide = findGuide(id);
  if (!guide) {
    throw new RangeError(`catalogue.json has no guide with id "${id}"`);
  }
  const storyboard = getStoryboard(id);
  const theme = CATEGORY_THEMES[guide.category];
  const scenes = await composeScenes(storyboard, theme);
  if (previewDirectory) {
    await mkdir(previewDirectory, { recursive: true });
    await writePoster(storyboard, theme, join(previewDirectory, `${id}.webp`));
    await writeContactSheet(scenes, join(previewDirectory, `${id}.png`));
    return;
  }
  await writePoster(storyboard, theme, getContentPath(`${id}.webp`));
  await writeVideo(scenes, getContentPath(`${id}.mp4`));
}

registerFonts();
const ids = positionals.length > 0 ? positionals : GUIDES.map((guide) => guide.id);
for (const id of ids) {
  await renderGuide(id, values.preview);
  console.log(`Rendered ${id}`);
}
