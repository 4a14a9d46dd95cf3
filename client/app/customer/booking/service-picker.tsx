import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Column, Row, Section } from '@/components/stack';
import { Text } from '@/components/text';
import type { ServiceChoice } from '@/hooks/service-choice';
import { formatCount, formatDuration, formatMoney } from '@/services/format';

interface Props {
  shop: Shop;
  services: Service[];
  choice: ServiceChoice;
  onChange: () => void;
}

function detailsOf({ durationMin, points }: Service): string {
  const earned = points > 0 ? ` · ${formatCount(points, 'point')}` : '';
  return formatDuration(durationMin) + earned;
}

/** Folds down to the chosen service, which brings the times into view. */
export function ServicePicker({
  shop,
  services,
  choice,
  onChange,
}: Props): ReactElement {
  const [reopened, setReopened] = useState(false);
  const folded = reopened ? undefined : choice.service;
  if (services.length === 0) {
    return (
      <EmptyState
        icon={Scissors}
        title="No services to book"
        hint="This shop is not taking bookings in the app right now."
      />
    );
  }
  return (
    <Section
      title={folded ? 'Service' : 'Choose a service'}
      action={
        folded &&
        services.length > 1 && (
          <Button
            compact
            variant="plain"
            label="Change"
            spokenLabel="Change service"
            onPress={() => setReopened(true)}
          />
        )
      }
    >
      {choice.withdrawn && (
        <Callout tone="warning" message="That service is no longer offered." />
      )}
      <Column role="radiogroup" aria-label="Services" gap="sm">
        {(folded ? [folded] : services).map((service) => {
          const price = formatMoney(service.priceCents, shop.currency);
          return (
            <Card
              key={service.id}
              label={[service.name, detailsOf(service), price].join(', ')}
              selected={service.id === choice.service?.id}
              onPress={() => {
                setReopened(folded !== undefined && services.length > 1);
                if (service.id === choice.service?.id) return;
                choice.choose(service);
                onChange();
              }}
            >
              <Row>
                <Column grow>
                  <Text variant="strong">{service.name}</Text>
                  <Text variant="small">{detailsOf(service)}</Text>
                </Column>
                <Text variant="strong">{price}</Text>
              </Row>
            </Card>
          );
        })}
      </Column>
    </Section>
  );
}
