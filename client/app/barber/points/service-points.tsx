import {
  serviceDetails,
  type Service,
} from '@barbershop/core/contract/services';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Badge } from '@/components/badge';
import { RowCard } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { FormField } from '@/components/form-field';
import { formatDelta, paceWords } from '@/components/points/points-words';
import { typedCount } from '@/services/typed-count';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { useAppNavigation } from '@/hooks/navigation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';

const typedEarning = z.object({
  points: typedCount('Points').pipe(serviceDetails.shape.points),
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
  const save = useWrite('editService', { form, onDone: onClose });
  const submit = form.handleSubmit(({ points }) =>
    save.run({ serviceId: service.id, points }),
  );
  return (
    <Sheet
      title={service.name}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<WriteButton write={save} label="Save points" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="points"
        label="Points per visit"
        icon={Sparkles}
        inputMode="numeric"
        selectTextOnFocus
        hint={typed.data && paceWords(threshold, typed.data.points)}
        onSubmitEditing={() => submit()}
      />
      <Text variant="small">
        Appointments that are already booked keep the points they were booked
        with.
      </Text>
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
        title="No active services"
        hint="Customers earn points for each service you complete."
        action={{
          label: 'Add a service',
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
