import { zodResolver } from '@hookform/resolvers/zod';
import {
  getDeviceDate,
  isActiveIssue,
  type Issue,
  type PracticeFields,
  type PracticeFormInput,
  practiceFormSchema,
  updateFields,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { RecordFormScreen } from '@/components/log/record-form-screen';
import { PracticeFormFields } from '@/components/practice/practice-form-fields';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { useIssues } from '@/lib/data/issues';
import { useDefaultCurrency, usePracticeSession } from '@/lib/data/practice';
import { addPracticeSession, updatePracticeSession } from '@/lib/db/practice-edits';
import type { RecordEdit } from '@/lib/db/record-store';
import type { StackScreenProps } from '@/lib/navigation/routes';

function toFormInput(fields: Partial<PracticeFields>, defaultCurrency: string): PracticeFormInput {
  return {
    date: fields.date ?? getDeviceDate(new Date()),
    minutes: String(fields.minutes ?? ''),
    balls: String(fields.balls ?? ''),
    cost: fields.cost ?? '',
    currency: fields.currency ?? defaultCurrency,
    issueId: fields.issueId ?? null,
    notes: fields.notes ?? '',
  };
}

export function PracticeFormScreen({ route }: StackScreenProps<'PracticeForm'>): ReactElement {
  const { sessionId = null, preset = {} } = route.params;
  const session = usePracticeSession(sessionId);
  const issues = useIssues();
  const currency = useDefaultCurrency();
  const title = sessionId === null ? 'Log practice' : 'Edit practice';

  if (sessionId !== null && !session.data) {
    return <RecordFallbackScreen title={title} subject="session" queries={[session]} />;
  }
  if (!issues.data || !currency.data) {
    return <RecordFallbackScreen title={title} subject="session" queries={[issues, currency]} />;
  }
  const defaultValues = toFormInput(session.data ?? preset, currency.data);
  const linkableIssues = issues.data
    .map(({ issue }) => issue)
    .filter((issue) => isActiveIssue(issue) || issue.id === defaultValues.issueId);
  return (
    <PracticeForm
      title={title}
      sessionId={sessionId}
      defaultValues={defaultValues}
      issues={linkableIssues}
    />
  );
}

type PracticeFormProps = {
  title: string;
  sessionId: string | null;
  defaultValues: PracticeFormInput;
  issues: Issue[];
};

function PracticeForm({
  title,
  sessionId,
  defaultValues,
  issues,
}: PracticeFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(practiceFormSchema), defaultValues });

  function createEdit(fields: PracticeFields, newId: string): RecordEdit {
    if (sessionId === null) {
      return addPracticeSession(newId, fields);
    }
    return updatePracticeSession(sessionId, (session, now) => updateFields(session, fields, now));
  }

  return (
    <RecordFormScreen title={title} submitLabel="Save practice" form={form} createEdit={createEdit}>
      <PracticeFormFields control={form.control} issues={issues} />
    </RecordFormScreen>
  );
}
