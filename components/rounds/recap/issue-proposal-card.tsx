import {
  type Issue,
  ISSUE_CATEGORIES,
  type IssueCategory,
  type IssueFields,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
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

type IssueProposalCardProps = {
  form: UseFormReturn<IssueFields>;
  activeIssues: Issue[];
  onKeepIssue: (issue: Issue) => void;
};

export function IssueProposalCard({
  form,
  activeIssues,
  onKeepIssue,
}: IssueProposalCardProps): ReactElement {
  const selectedCategory = useWatch({ control: form.control, name: 'category' });
  const activeIssue = activeIssues.find((issue) => issue.category === selectedCategory);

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
      <ChipRow wrap>
        {ISSUE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={ISSUE_CATEGORY_LABELS[category]}
            selected={category === selectedCategory}
            onPress={() => selectCategory(category)}
          />
        ))}
      </ChipRow>
      {activeIssue && (
        <View>
          <AppText
            variant="detail"
            color="secondaryText"
          >{`You’re already working on “${activeIssue.title}”.`}</AppText>
          <Button
            label="Keep working on that"
            variant="text"
            trailingIcon="arrow-right"
            onPress={() => onKeepIssue(activeIssue)}
            style={styles.keepButton}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg },
  keepButton: { alignSelf: 'flex-start' },
});
