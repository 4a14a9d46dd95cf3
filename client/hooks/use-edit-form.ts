import type {
  DefaultValues,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useCheckedForm } from './use-checked-form';

export interface EditForm<
  Typed extends FieldValues,
  Clean extends FieldValues,
> extends UseFormReturn<Typed, unknown, Clean> {
  /** As `handleSubmit`, but `save` gets only the fields that were edited. */
  handleEdits: (
    save: (edits: Partial<Clean>) => unknown,
  ) => () => Promise<void>;
}

const KEEP_TYPING = {
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/**
 * Edits something that another device may change meanwhile. Untouched fields follow `saved`.
 * A `setValue` counts as an edit only with `shouldDirty`.
 */
export function useEditForm<
  Typed extends FieldValues,
  Clean extends FieldValues,
>(
  schema: z.ZodType<Clean, Typed>,
  saved: NoInfer<Typed>,
): EditForm<Typed, Clean> {
  'use no memo';
  const form = useCheckedForm(schema, saved as DefaultValues<Typed>, {
    values: saved,
    resetOptions: KEEP_TYPING,
  });
  // The library tracks only the state that has been read.
  void form.formState.dirtyFields;
  const editsIn = (clean: Clean): Partial<Clean> =>
    Object.fromEntries(
      Object.entries(clean).filter(
        ([name]) => form.getFieldState(name as never).isDirty,
      ),
    ) as Partial<Clean>;
  return {
    ...form,
    handleEdits: (save) => () =>
      form.handleSubmit(async (clean) => void (await save(editsIn(clean))))(),
  };
}
