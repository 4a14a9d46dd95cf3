import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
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

interface CardProps {
  service: Service;
  currency: string;
  selected?: boolean;
  /** Stands for the whole list, which a tap opens again. */
  folded?: boolean;
  onPress?: () => void;
}

function ServiceCard({
  service,
  currency,
  selected,
  folded,
  onPress,
}: CardProps): ReactElement {
  const { name, durationMin, points, priceCents } = service;
  const price = formatMoney(priceCents, currency);
  const earned = points > 0 ? ` · ${formatCount(points, 'point')}` : '';
  const details = formatDuration(durationMin) + earned;
  const spoken = [name, details, price].join(', ');
  return (
    <Card
      label={folded ? `Change service: ${spoken}` : spoken}
      selected={selected}
      onPress={onPress}
    >
      <Row>
        <Column grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small">{details}</Text>
        </Column>
        {folded && onPress ? (
          <Text variant="label" color="accent">
            Change
          </Text>
        ) : (
          <Text variant="strong">{price}</Text>
        )}
      </Row>
    </Card>
  );
}

/** Folds down to the chosen service, which brings the times into view. */
export function ServicePicker({
  shop: { currency },
  services,
  choice,
  onChange,
}: Props): ReactElement {
  const [reopened, setReopened] = useState(false);
  if (services.length === 0) {
    return (
      <EmptyState
        icon={Scissors}
        title="No services to book"
        hint="This shop is not taking bookings in the app right now."
      />
    );
  }
  if (choice.service && !reopened) {
    return (
      <ServiceCard
        folded
        service={choice.service}
        currency={currency}
        onPress={services.length > 1 ? () => setReopened(true) : undefined}
      />
    );
  }

  function choose(service: Service): void {
    setReopened(false);
    if (service.id === choice.service?.id) return;
    choice.choose(service);
    onChange();
  }
  return (
    <Section title="Choose a service">
      {choice.withdrawn && (
        <Callout tone="warning" message="That service is no longer offered." />
      )}
      <Column role="radiogroup" aria-label="Services" gap="sm">
        {services.map((service) => (
          <ServiceCard
            key={service.id}
            service={service}
            currency={currency}
            selected={service.id === choice.service?.id}
            onPress={() => choose(service)}
          />
        ))}
      </Column>
    </Section>
  );
}
