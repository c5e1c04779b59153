import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountRequestSchema, type DeleteAccountRequest } from '@niblick/domain';
import { useForm, type Control } from 'react-hook-form';

import { useRequestSubmit, type RequestSubmit } from '@/lib/forms/use-request-submit';

export const DELETION_WARNING =
  'Your rounds, practice, clubs, issues, points, guides and messages will be erased from Niblick and from your phones.';

type AccountDeletionForm = {
  control: Control<DeleteAccountRequest>;
  submission: RequestSubmit;
};

export function useAccountDeletionForm(
  deleteAccount: (request: DeleteAccountRequest) => Promise<void>,
): AccountDeletionForm {
  const form = useForm({
    resolver: zodResolver(deleteAccountRequestSchema),
    defaultValues: { password: '' },
  });
  const submission = useRequestSubmit(form, deleteAccount, {
    code: 'invalid_credentials',
    field: 'password',
  });
  return { control: form.control, submission };
}
