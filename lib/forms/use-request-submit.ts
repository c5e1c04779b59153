import type { ErrorCode } from '@niblick/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, hasErrorCode } from '@/lib/api/api-error';

export type RequestSubmit = {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  formError: string | undefined;
};

/**
 * Validates `form`, then passes its values to `sendRequest`. A failure with `fieldError.code` is
 * shown under `fieldError.field`; any other failure becomes `formError`.
 */
export function useRequestSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<unknown>,
  fieldError?: { code: ErrorCode; field: FieldPath<Values> },
): RequestSubmit {
  const { isSubmitting, errors } = form.formState;

  async function sendValues(values: Output): Promise<void> {
    try {
      await sendRequest(values);
    } catch (error) {
      const isFieldError = fieldError !== undefined && hasErrorCode(error, fieldError.code);
      form.setError(isFieldError ? fieldError.field : 'root', { message: getErrorMessage(error) });
    }
  }

  async function submitForm(): Promise<void> {
    // The keyboard's return key submits too, and stays enabled during the request.
    if (!isSubmitting) await form.handleSubmit(sendValues)();
  }

  return { submit: submitForm, isSubmitting, formError: errors.root?.message };
}
