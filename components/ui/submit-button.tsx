import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { RequestSubmit } from '@/lib/forms/use-request-submit';

type SubmitButtonProps = Pick<ButtonProps, 'label' | 'variant'> & {
  submission: RequestSubmit;
};

/** A form's main button, under the error of a failure that belongs to no field. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, formError } = submission;

  return (
    <>
      {formError !== undefined && <Notice tone="error" message={formError} />}
      <Button loading={isSubmitting} onPress={submit} {...buttonProps} />
    </>
  );
}
