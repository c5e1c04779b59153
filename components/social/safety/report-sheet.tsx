import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReportRequestSchema,
  type ProfileSummary,
  type ReportTargetType,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { QuotedText } from '@/components/social/safety/quoted-text';
import { ReportReasonPicker } from '@/components/social/safety/report-reason-picker';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { useCreateReport } from '@/lib/data/reports';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';
import { showToast } from '@/lib/toast';

/** The `author` of a profile is that profile. */
export type ReportTarget = {
  type: ReportTargetType;
  id: string;
  author: ProfileSummary;
  text?: string;
};

type ReportSheetProps = { visible: boolean; target: ReportTarget; onClose: () => void };

export function ReportSheet({ visible, target, onClose }: ReportSheetProps): ReactElement {
  const createReport = useCreateReport();
  const form = useForm({
    resolver: zodResolver(createReportRequestSchema),
    defaultValues: { targetType: target.type, targetId: target.id, note: '' },
  });

  function handleSuccess(): void {
    onClose();
    showToast('A moderator will take a look.', { tone: 'success', title: 'Report sent' });
  }

  const submission = useRequestSubmit(form, (request) =>
    createReport.mutateAsync(request, { onSuccess: handleSuccess }),
  );

  return (
    <Sheet
      visible={visible}
      title={`Report ${target.type}`}
      onClose={onClose}
      footer={<SubmitButton label="Send report" submission={submission} />}
    >
      {target.text !== undefined && <QuotedText text={target.text} />}
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field label="What’s wrong?" error={fieldState.error?.message}>
            <ReportReasonPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="They won’t be told who reported them."
        multiline
      />
    </Sheet>
  );
}
