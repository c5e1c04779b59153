import type { Guide } from './catalogue';
import { MINT, NAVY, PINE, RUST, SAND } from './drawing/palette';

export interface CategoryTheme {
  label: string;
  posterColor: string;
  posterTone: Guide['posterTone'];
  titleColor: string;
}

export const CATEGORY_THEMES: Record<Guide['category'], CategoryTheme> = {
  putting: { label: 'Putting', posterColor: PINE, posterTone: 'dark', titleColor: PINE },
  scoring: { label: 'Scoring', posterColor: SAND, posterTone: 'light', titleColor: PINE },
  range: { label: 'The range', posterColor: MINT, posterTone: 'light', titleColor: PINE },
  club_choice: { label: 'Club choice', posterColor: NAVY, posterTone: 'dark', titleColor: NAVY },
  preparation: {
    label: 'Preparing for the day',
    posterColor: RUST,
    posterTone: 'dark',
    titleColor: RUST,
  },
};
