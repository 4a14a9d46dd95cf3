import { typedCount } from '@barbershop/core/contract/fields';
import {
  type Service,
  serviceDetails,
} from '@barbershop/core/contract/services';
import { phrase } from '@barbershop/core/language/phrase';
import { t } from '@lingui/core/macro';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { formatDelta, paceWords } from '@/components/points/points-words';
import { Badge } from '@/components/ui/badge';
import { RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FormField } from '@/components/ui/form-field';
import { MenuRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useAppNavigation } from '@/hooks/navigation';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';

const typedEarning = z.object({
  points: typedCount(phrase('Points')).pipe(serviceDetails.shape.points),
});

function EarningSheet({
  service,
  threshold,
  onClose,
}: {
  service: Service;
  threshold: number;
  onClose: () => void;
}): ReactElement {
  const form = useCheckedForm(typedEarning, { points: String(service.points) });
  const typed = typedEarning.safeParse(useWatch({ control: form.control }));
  const save = useCallMutation('editService', { form, onDone: onClose });
  const submit = form.handleSubmit(({ points }) =>
    save.run({ serviceId: service.id, points }),
  );
  return (
    <Sheet
      title={service.name}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <WriteButton write={save} label={t`Save points`} onPress={submit} />
      }
    >
      <FormField
        control={form.control}
        name="points"
        label={t`Points per visit`}
        icon={Sparkles}
        inputMode="numeric"
        selectTextOnFocus
        hint={typed.data && paceWords(threshold, typed.data.points)}
        onSubmitEditing={() => submit()}
      />
      <Text variant="small">{t`Appointments that are already booked keep the points they were booked with.`}</Text>
    </Sheet>
  );
}

interface Props {
  services: Service[];
  threshold: number;
}

export function ServicePoints({ services, threshold }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [editing, setEditing] = useState<Service | null>(null);
  const offered = services.filter(({ active }) => active);
  if (offered.length === 0) {
    return (
      <EmptyState
        icon={Scissors}
        title={t`No active services`}
        hint={t`Customers earn points for each service you complete.`}
        action={{
          label: t`Add a service`,
          onPress: () => navigation.navigate('Services'),
        }}
      />
    );
  }
  return (
    <>
      <RowCard>
        {offered.map((service) => (
          <MenuRow
            key={service.id}
            label={service.name}
            hint={paceWords(threshold, service.points)}
            onPress={() => setEditing(service)}
            trailing={
              service.points > 0 && (
                <Badge tone="accent" label={formatDelta(service.points)} />
              )
            }
          />
        ))}
      </RowCard>
      {editing && (
        <EarningSheet
          service={editing}
          threshold={threshold}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
