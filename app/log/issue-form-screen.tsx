import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Issue,
  ISSUE_CATEGORIES,
  type IssueCategory,
  issueFormSchema,
  type IssueFields,
  updateFields,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ClubMedallion } from '@/components/clubs/club-artwork';
import { RecordFormScreen } from '@/components/log/record-form-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormTileField } from '@/components/ui/form-tile-field';
import { Icon } from '@/components/ui/icon';
import { Medallion } from '@/components/ui/medallion';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { useIssue } from '@/lib/data/issues';
import { addIssue, updateIssue } from '@/lib/db/issue-edits';
import type { RecordEdit } from '@/lib/db/record-store';
import { ISSUE_CATEGORY_LABELS } from '@/lib/format/issue';
import { ISSUE_MEASURE_LABELS } from '@/lib/format/issue-progress';
import type { StackScreenProps } from '@/lib/navigation/routes';

const CATEGORY_ILLUSTRATIONS: Record<IssueCategory, ReactElement> = {
  putting: <ClubMedallion type="putter" />,
  tee: <ClubMedallion type="driver" />,
  approach: <ClubMedallion type="iron" />,
  short_game: <ClubMedallion type="wedge" />,
  other: (
    <Medallion>
      <Icon name="flag-triangle-right" color="primary" />
    </Medallion>
  ),
};

const CATEGORY_OPTIONS = ISSUE_CATEGORIES.map((category) => ({
  value: category,
  label: ISSUE_CATEGORY_LABELS[category],
  description: ISSUE_MEASURE_LABELS[category],
  illustration: CATEGORY_ILLUSTRATIONS[category],
}));

export function IssueFormScreen({ route }: StackScreenProps<'IssueForm'>): ReactElement {
  const { issueId = null } = route.params;
  const issue = useIssue(issueId);

  if (issueId !== null && !issue.data) {
    return <RecordFallbackScreen title="Edit issue" subject="issue" queries={[issue]} />;
  }
  return <IssueForm issue={issue.data ?? null} />;
}

/** `issue` is null for a new issue. */
function IssueForm({ issue }: { issue: Issue | null }): ReactElement {
  const form = useForm({
    resolver: zodResolver(issueFormSchema),
    defaultValues: { title: issue?.title ?? '', category: issue?.category ?? 'other' },
  });

  function createEdit(fields: IssueFields, newId: string): RecordEdit {
    if (issue === null) {
      return addIssue(newId, { ...fields, sourceRoundId: null });
    }
    return updateIssue(issue.id, (storedIssue, now) => updateFields(storedIssue, fields, now));
  }

  return (
    <RecordFormScreen
      title={issue === null ? 'Add an issue' : 'Edit issue'}
      submitLabel="Save issue"
      form={form}
      createEdit={createEdit}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="What do you want to beat?"
        placeholder="e.g. Thin chips from tight lies"
        returnKeyType="done"
      />
      <FormTileField
        control={form.control}
        name="category"
        label="Part of the game"
        hint="This decides how your progress is measured."
        options={CATEGORY_OPTIONS}
      />
    </RecordFormScreen>
  );
}
