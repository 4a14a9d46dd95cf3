import { shopDetails } from '@barbershop/core/contract/shops';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { FormField } from '@/components/form-field';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useKeptForm, type StepProps } from './draft';
import { StepPage } from './step-page';

const nameForm = shopDetails.pick({ name: true });

export function NameStep({ draft, keep }: StepProps): ReactElement {
  const form = useCheckedForm(nameForm, { name: draft.name ?? '' });
  useKeptForm(form, keep);
  const submit = form.handleSubmit(({ name }) => keep({ name, step: 'photo' }));
  return (
    <StepPage
      step="name"
      keep={keep}
      question="What is your shop called?"
      hint="Customers will search for this name. You can change everything here later."
      onNext={submit}
    >
      <FormField
        control={form.control}
        name="name"
        label="Shop name"
        icon={Store}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        onSubmitEditing={() => submit()}
      />
    </StepPage>
  );
}
