import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

/** The fields of a catalogue entry that the renderer and the content tests read. */
const guideSchema = z.object({
  id: z.string(),
  category: z.enum(['scoring', 'putting', 'range', 'club_choice', 'preparation']),
  free: z.boolean(),
  durationSeconds: z.number(),
  posterTone: z.enum(['light', 'dark']),
  issueCategories: z.array(z.string()),
});

export type Guide = z.infer<typeof guideSchema>;

export function getContentPath(fileName: string): string {
  return fileURLToPath(new URL(`../../server/content/guides/${fileName}`, import.meta.url));
}

export function readCatalogue(): Guide[] {
  return z
    .array(guideSchema)
    .parse(JSON.parse(readFileSync(getContentPath('catalogue.json'), 'utf8')));
}
