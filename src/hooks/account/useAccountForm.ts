import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { describeAccountFailure, describeAccountIssue } from '../../i18n/accountMessages';
import { ApiError } from '../../services/httpClient';

interface AccountFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** The field beside which an API error code is shown. Any other error is returned as `failure`. */
  fieldsByErrorCode?: Record<string, NoInfer<Path<Input>>>;
  onSubmit: (values: Output) => Promise<void>;
}

/** A form that is sent to the server. It keeps no draft, because a password must not be written to disk. */
export function useAccountForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  fieldsByErrorCode,
  onSubmit,
}: AccountFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: describeAccountIssue }),
  });
  const [failure, setFailure] = useState<unknown>(null);
  const { isSubmitting } = form.formState;

  async function submitForm(): Promise<void> {
    if (isSubmitting) return;
    setFailure(null);
    await form.handleSubmit((values) => onSubmit(values).catch(reportFailure))();
  }

  function reportFailure(error: unknown): void {
    const fieldName = error instanceof ApiError ? fieldsByErrorCode?.[error.code] : undefined;
    if (fieldName) form.setError(fieldName, { message: describeAccountFailure(error) }, { shouldFocus: true });
    else setFailure(error);
  }

  return { form, control: form.control, submitForm, isSubmitting, failure, setFailure };
}
