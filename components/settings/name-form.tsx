import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfileRequestSchema } from '@niblick/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useAccountActions } from '@/lib/data/account';
import { useRequestSubmit } from '@/lib/forms/use-request-submit';

type NameFormProps = { displayName: string; onSaved: () => void };

export function NameForm({ displayName, onSaved }: NameFormProps): ReactElement {
  const { updateProfile } = useAccountActions();
  const form = useForm({
    resolver: zodResolver(updateProfileRequestSchema),
    defaultValues: { displayName },
  });
  const { submit, isSubmitting, formError } = useRequestSubmit(form, async (request) => {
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
        onSubmitEditing={submit}
      />
      {formError !== undefined && <Notice tone="error" message={formError} />}
      <Button label="Save" loading={isSubmitting} onPress={submit} />
    </>
  );
}
