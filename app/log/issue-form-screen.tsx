import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Issue,
  ISSUE_CATEGORIES,
  issueFormSchema,
  type IssueFields,
  updateFields,
} from '@niblick/domain';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RecordFormScreen } from '@/components/log/record-form-screen';
import { FormChipField } from '@/components/ui/form-chip-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { useIssue } from '@/lib/data/issues';
import { addIssue, updateIssue } from '@/lib/db/issue-edits';
import type { RecordEdit } from '@/lib/db/record-store';
import { ISSUE_CATEGORY_LABELS } from '@/lib/format/issue';
import type { StackScreenProps } from '@/lib/navigation/routes';

const CATEGORY_OPTIONS = ISSUE_CATEGORIES.map((category) => ({
  value: category,
  label: ISSUE_CATEGORY_LABELS[category],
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

  function createEdit(fields: IssueFields): RecordEdit {
    if (issue === null) {
      return addIssue(randomUUID(), { ...fields, sourceRoundId: null });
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
        placeholder="Thin chips from tight lies"
        returnKeyType="done"
      />
      <FormChipField
        control={form.control}
        name="category"
        label="Part of the game"
        hint="This decides how your progress is measured."
        options={CATEGORY_OPTIONS}
      />
    </RecordFormScreen>
  );
}
