import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

/** A form checked by the same schema as the server's call, on submit and then as it is corrected. */
export function useCheckedForm<
  Typed extends FieldValues,
  Clean extends FieldValues,
>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
  following?: Pick<UseFormProps<NoInfer<Typed>>, 'values' | 'resetOptions'>,
): UseFormReturn<Typed, unknown, Clean> {
  // The library changes one object in place, which compiled components would take for no change.
  'use no memo';
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    ...following,
  });
  const { formState } = form;
  return useMemo(() => ({ ...form, formState }), [form, formState]);
}
