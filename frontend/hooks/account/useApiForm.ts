import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { type ApiErrorCode, getErrorMessage, toApiError } from '@/services/http';

const INVALID_FIELD_MESSAGE = 'We can’t use this. Please check it and try again.';

interface ApiFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
  /** The field beside which each of these refusals is shown. Any other becomes `errorMessage`. */
  fieldByErrorCode?: Partial<Record<ApiErrorCode, Path<Values>>>;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

/** A validated form whose submission is an API call. A failure keeps what was typed. */
export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldByErrorCode = {},
}: ApiFormOptions<Values>): ApiForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const { code, fields } = toApiError(error);
      const invalidField = Object.keys(values).find((name) => fields?.[name]) as Path<Values> | undefined;
      const message = invalidField ? INVALID_FIELD_MESSAGE : getErrorMessage(error);
      form.setError(invalidField ?? fieldByErrorCode[code] ?? 'root', { message }, { shouldFocus: true });
    }
  }

  return {
    ...form,
    submit: () => {
      if (!isSubmitting) void form.handleSubmit(sendValues)();
    },
    isSubmitting,
    errorMessage: errors.root?.message,
  };
}
