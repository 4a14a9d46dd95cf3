import { shopDetails } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { PHONE_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { useAppNavigation } from '@/hooks/navigation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { type StepProps, useKeptForm } from './draft';
import { StepPage } from './step-page';

const nameForm = shopDetails.pick({ name: true, phone: true });

export function NameStep({ draft, keep }: StepProps): ReactElement {
  const form = useCheckedForm(nameForm, {
    name: draft.name ?? '',
    phone: draft.phone ?? '',
  });
  const { navigate } = useAppNavigation();
  useKeptForm(form, keep);
  const submit = form.handleSubmit(({ name }) => keep({ name, step: 'photo' }));
  return (
    <StepPage
      step="name"
      keep={keep}
      question={t`What is your shop called?`}
      hint={t`Customers will search for this name. You can change everything here later.`}
      onNext={submit}
    >
      <FormField
        control={form.control}
        name="name"
        label={t`Shop name`}
        icon={Store}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        onSubmitEditing={() => submit()}
      />
      <FormField
        control={form.control}
        name="phone"
        {...PHONE_FIELD}
        hint={t`For customers who are late, or past the cutoff`}
        onSubmitEditing={() => submit()}
      />
      <Button
        compact
        variant="plain"
        label={t`Joining a team? Enter its code`}
        onPress={() => navigate('Invite')}
      />
    </StepPage>
  );
}
