import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfileRequestSchema } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '@/components/ui/submit-button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useAccountActions } from '@/lib/data/account';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';

type NameFormProps = { displayName: string; onSaved: () => void };

export function NameForm({ displayName, onSaved }: NameFormProps): ReactElement {
  const { updateProfile } = useAccountActions();
  const form = useForm({
    resolver: zodResolver(updateProfileRequestSchema),
    defaultValues: { displayName },
  });
  const submission = useRequestSubmit(form, async (request) => {
    await updateProfile(request);
    onSaved();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Other golfers see this name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Save" submission={submission} />
    </>
  );
}
