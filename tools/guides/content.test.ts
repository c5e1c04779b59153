import { existsSync, readFileSync, statSync } from 'node:fs';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { beforeAll, describe, expect, it } from 'vitest';

import { GUIDES } from '../../server/src/guides/catalogue';
import { CATEGORY_THEMES } from './category-themes';
import { getContentPath } from './content-path';
import { groupLayers } from './drawing/layer';
import { registerFonts } from './drawing/text';
import { createCaption } from './output/caption';
import { getDurationSeconds } from './storyboard';
import { getStoryboard } from './storyboards';

const CATEGORIES = ['scoring', 'putting', 'range', 'club_choice', 'preparation'];
const ISSUE_CATEGORIES = ['putting', 'tee', 'approach', 'short_game', 'other'];

function readMarkdown(id: string): string {
  return readFileSync(getContentPath(`${id}.md`), 'utf8');
}

function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

/** Reads the duration from a version 0 `mvhd` box. */
function readVideoSeconds(id: string): number {
  const video = readFileSync(getContentPath(`${id}.mp4`));
  const boxTypeOffset = video.indexOf('mvhd');
  const timescale = video.readUInt32BE(boxTypeOffset + 16);
  return video.readUInt32BE(boxTypeOffset + 20) / timescale;
}

function parseChannels(hexColor: string): number[] {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

/** Returns the distinct colors of the poster's pixels below its artwork, as "#RRGGBB". */
async function readColorsBelowArtwork(id: string): Promise<string[]> {
  const context = createCanvas(640, 800).getContext('2d');
  context.drawImage(await loadImage(getContentPath(`${id}.webp`)), 0, 0);
  const hexPixels = Buffer.from(context.getImageData(0, 576, 640, 224).data).toString('hex');
  const rgbaColors = new Set(hexPixels.toUpperCase().match(/.{8}/g));
  return [...rgbaColors].map((color) => `#${color.slice(0, 6)}`);
}

beforeAll(registerFonts);

describe('catalogue', () => {
  it('has 25 distinct IDs', () => {
    expect(new Set(GUIDES.map((guide) => guide.id)).size).toBe(25);
  });

  it('has 8 free guides', () => {
    expect(GUIDES.filter((guide) => guide.free)).toHaveLength(8);
  });

  it('has 17 locked guides', () => {
    expect(GUIDES.filter((guide) => !guide.free)).toHaveLength(17);
  });

  it('has under 40 MB of video', () => {
    const sizes = GUIDES.map(({ id }) => statSync(getContentPath(`${id}.mp4`)).size);

    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(40_000_000);
  });
});

describe.each(CATEGORIES)('category %s', (category) => {
  const guides = GUIDES.filter((guide) => guide.category === category);

  it('has 5 guides', () => {
    expect(guides).toHaveLength(5);
  });

  it('has a free guide', () => {
    expect(guides.map((guide) => guide.free)).toContain(true);
  });
});

describe.each(ISSUE_CATEGORIES)('issue category %s', (issueCategory) => {
  const guides = GUIDES.filter((guide) => guide.issueCategories.includes(issueCategory));

  it('matches at least 3 guides', () => {
    expect(guides.length).toBeGreaterThanOrEqual(3);
  });

  it('matches a free guide', () => {
    expect(guides.map((guide) => guide.free)).toContain(true);
  });
});

describe.each(GUIDES)('guide $id', ({ id, category, durationSeconds, posterTone, posterColor }) => {
  it('has a text, a video and a poster', () => {
    const fileNames = [`${id}.md`, `${id}.mp4`, `${id}.webp`];

    expect(fileNames.filter((fileName) => !existsSync(getContentPath(fileName)))).toEqual([]);
  });

  it('has 600 to 900 words', () => {
    const wordCount = countWords(readMarkdown(id));

    expect(wordCount).toBeGreaterThanOrEqual(600);
    expect(wordCount).toBeLessThanOrEqual(900);
  });

  it('has a durationSeconds from 40 to 75', () => {
    expect(durationSeconds).toBeGreaterThanOrEqual(40);
    expect(durationSeconds).toBeLessThanOrEqual(75);
  });

  it('has a storyboard that lasts durationSeconds', () => {
    expect(getDurationSeconds(getStoryboard(id))).toBe(durationSeconds);
  });

  it('has a video that lasts durationSeconds', () => {
    expect(readVideoSeconds(id)).toBe(durationSeconds);
  });

  it('has captions that fit the panel', () => {
    const context = createCanvas(1, 1).getContext('2d');
    const captions = getStoryboard(id).scenes.map((scene) =>
      createCaption(scene, CATEGORY_THEMES[category]),
    );

    expect(() => groupLayers(...captions)(context, 0)).not.toThrow();
  });

  it('has a poster filled with posterColor below its artwork', async () => {
    expect(await readColorsBelowArtwork(id)).toEqual([posterColor]);
  });

  it('has the posterTone of its posterColor', () => {
    const [, green] = parseChannels(posterColor);

    expect(green > 127 ? 'light' : 'dark').toBe(posterTone);
  });
});
