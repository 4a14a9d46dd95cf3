import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { MissingAnswer } from '@/components/ui/query-state';
import { Column } from '@/components/ui/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { useServiceListWrite } from '@/hooks/service-list';
import { useCall } from '@/hooks/use-call';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { NEW_SERVICE } from '../services/service-form';
import { type StepProps, useKeptForm } from './draft';
import { ServiceChoice } from './service-choice';
import {
  OWN_ROW,
  rowsForm,
  type ServiceRow,
  startingRows,
} from './service-rows';
import { StepPage } from './step-page';

function ServiceChoices({
  rows,
  keep,
}: Pick<StepProps, 'keep'> & { rows: ServiceRow[] }): ReactElement {
  const { currency } = useOwnShop();
  const form = useCheckedForm(rowsForm(currency), { services: rows });
  useKeptForm(form, keep);
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'services',
  });
  const [triedEmpty, setTriedEmpty] = useState(false);
  const save = useServiceListWrite(() => keep({ step: 'hours' }));
  const submit = form.handleSubmit(({ services }) =>
    services.length > 0 ? save.run(services) : setTriedEmpty(true),
  );
  const problem =
    triedEmpty && !rows.some(({ ticked }) => ticked)
      ? t`Tick at least one service, or add your own`
      : save.problem;

  return (
    <StepPage
      step="services"
      keep={keep}
      question={t`What do you offer?`}
      hint={t`Tick each service and give its price. A visit earns ${NEW_SERVICE.points} loyalty points, which you can change later.`}
      write={{ ...save, problem }}
      onNext={submit}
    >
      <Column gap="sm">
        {fields.map((row, index) => (
          <ServiceChoice
            key={row.id}
            control={control}
            index={index}
            row={row}
            currency={currency}
            onRemove={() => remove(index)}
          />
        ))}
      </Column>
      <Button
        compact
        variant="outline"
        icon={Plus}
        label={t`Add your own service`}
        onPress={() => append(OWN_ROW)}
      />
    </StepPage>
  );
}

export function ServicesStep({ draft, keep }: StepProps): ReactElement {
  const { id: shopId, currency } = useOwnShop();
  const offered = useCall('listServices', draft.services ? null : { shopId });
  const rows =
    draft.services ??
    (offered.data && startingRows(offered.data.items, currency));
  if (rows) return <ServiceChoices rows={rows} keep={keep} />;
  return (
    <Page title={t`Set up your shop`}>
      <MissingAnswer query={offered} />
    </Page>
  );
}
