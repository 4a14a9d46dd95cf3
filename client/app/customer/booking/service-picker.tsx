import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import { SERVICES_PER_VISIT } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { priceWords, ServiceGroups } from '@/components/shops/service-filter';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card, RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { MenuRow } from '@/components/ui/rows';
import { Column, Row, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { idsOf, type ServiceChoice } from '@/hooks/service-choice';
import { formatDuration } from '@/services/format';
import { dotted } from '@/services/format/counts';

interface Props {
  shop: Shop;
  services: Service[];
  choice: ServiceChoice;
  locked: boolean;
  onChange: () => void;
}

interface CardProps {
  service: Service;
  currency: string;
  selected?: boolean;
  onPress: () => void;
}

function termsInWords({ durationMin, points }: Service): string {
  return dotted(
    formatDuration(durationMin),
    points > 0 && formatPoints(points),
  );
}

function ServiceCard({
  service,
  currency,
  selected,
  onPress,
}: CardProps): ReactElement {
  const { name, description } = service;
  const price = priceWords([service], currency);
  return (
    <Card
      label={[name, termsInWords(service), price].join(', ')}
      selected={selected}
      onPress={onPress}
    >
      <Row>
        <Column grow>
          <Text variant="strong">{name}</Text>
          {description && (
            <Text variant="small" color="body">
              {description}
            </Text>
          )}
          <Text variant="small">{termsInWords(service)}</Text>
        </Column>
        <Text variant="strong">{price}</Text>
      </Row>
    </Card>
  );
}

/** Folds down to the chosen service, which brings the times into view. */
export function ServicePicker({
  shop: { currency },
  services,
  choice,
  locked,
  onChange,
}: Props): ReactElement {
  /** The place in the visit that is being filled. */
  const [place, setPlace] = useState<number | null>(null);
  const chosen = choice.services;
  if (services.length === 0) {
    return (
      <EmptyState
        icon={Scissors}
        title={t`No services to book`}
        hint={t`This shop is not taking bookings in the app right now.`}
      />
    );
  }
  function choose(next: Service[]): void {
    setPlace(null);
    if (idsOf(next).join() === idsOf(chosen).join()) return;
    choice.choose(next);
    onChange();
  }

  if (chosen.length > 0 && place === null) {
    return (
      <RowCard>
        {chosen.map((service, index) => (
          <Row key={index} gap="xs">
            <Column grow>
              <MenuRow
                label={service.name}
                spokenLabel={t`Change service: ${service.name}`}
                hint={termsInWords(service)}
                disabled={locked}
                onPress={() => setPlace(index)}
              />
            </Column>
            {chosen.length > 1 && (
              <IconButton
                variant="plain"
                icon={X}
                label={t`Remove ${service.name}`}
                disabled={locked}
                onPress={() =>
                  choose(chosen.filter((_, other) => other !== index))
                }
              />
            )}
          </Row>
        ))}
        {chosen.length < SERVICES_PER_VISIT && (
          <Button
            compact
            variant="plain"
            icon={Plus}
            label={t`Add another`}
            disabled={locked}
            onPress={() => setPlace(chosen.length)}
          />
        )}
      </RowCard>
    );
  }

  const at = place ?? 0;
  return (
    <Section
      title={t`Choose a service`}
      action={
        chosen.length > 0 && (
          <IconButton
            variant="plain"
            icon={X}
            label={t`Close`}
            onPress={() => setPlace(null)}
          />
        )
      }
    >
      {choice.withdrawn && (
        <Callout
          tone="warning"
          message={t`That service is no longer offered.`}
        />
      )}
      <ServiceGroups services={services}>
        {(group) => (
          <Column role="radiogroup" aria-label={t`Services`} gap="sm">
            {group.map((service) => (
              <ServiceCard
                key={service.id}
                service={service}
                currency={currency}
                selected={service.id === chosen[at]?.id}
                onPress={() =>
                  choose([
                    ...chosen.slice(0, at),
                    service,
                    ...chosen.slice(at + 1),
                  ])
                }
              />
            ))}
          </Column>
        )}
      </ServiceGroups>
    </Section>
  );
}
