import { ISSUE_CATEGORIES, type IssueCategory, type IssueFields } from '@niblick/domain';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { ISSUE_CATEGORY_LABELS } from '@/lib/format/issue';

export const PROPOSED_ISSUE_TITLES: Record<IssueCategory, string> = {
  putting: 'Cut out three-putts',
  tee: 'Find more fairways',
  approach: 'Hit more greens',
  short_game: 'Get up and down more often',
  other: 'Save more pars',
};

type IssueProposalCardProps = { form: UseFormReturn<IssueFields>; proposedCategory: IssueCategory };

export function IssueProposalCard({
  form,
  proposedCategory,
}: IssueProposalCardProps): ReactElement {
  const selectedCategory = useWatch({ control: form.control, name: 'category' });
  const categories = [...new Set([proposedCategory, ...ISSUE_CATEGORIES])];

  function selectCategory(category: IssueCategory): void {
    const title = form.getValues('title').trim();
    const hasCustomTitle = title !== '' && title !== PROPOSED_ISSUE_TITLES[selectedCategory];
    form.setValue('category', category, { shouldDirty: true });
    if (!hasCustomTitle) {
      form.setValue('title', PROPOSED_ISSUE_TITLES[category], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Card style={styles.card}>
      <FormTextField
        control={form.control}
        name="title"
        label="Take this to practice"
        returnKeyType="done"
        trailing={<Icon name="pencil" size="sm" color="secondaryText" />}
      />
      <ChipRow>
        {categories.map((category) => (
          <Chip
            key={category}
            label={ISSUE_CATEGORY_LABELS[category]}
            selected={category === selectedCategory}
            onPress={() => selectCategory(category)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

// ChipRow extends by one page gutter on each side, so the card's padding matches it.
const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
