import type { TextVariant } from '@/constants/theme';

const MAX_TITLE_LENGTH = 16;

/** A long heading takes smaller type, so that its words do not break on a small phone. */
export function getTitleVariant(text: string): TextVariant {
  return text.length > MAX_TITLE_LENGTH ? 'headline' : 'title';
}
