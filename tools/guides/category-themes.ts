import type { GUIDES } from '../../server/src/guides/catalogue';
import { MINT, NAVY, PINE, RUST, SAND } from './drawing/palette';

type GuideCategory = (typeof GUIDES)[number]['category'];

export interface CategoryTheme {
  label: string;
  posterColor: string;
  titleColor: string;
}

export const CATEGORY_THEMES: Record<GuideCategory, CategoryTheme> = {
  putting: { label: 'Putting', posterColor: PINE, titleColor: PINE },
  scoring: { label: 'Scoring', posterColor: SAND, titleColor: PINE },
  range: { label: 'The range', posterColor: MINT, titleColor: PINE },
  club_choice: { label: 'Club choice', posterColor: NAVY, titleColor: NAVY },
  preparation: { label: 'Preparing for the day', posterColor: RUST, titleColor: RUST },
};
