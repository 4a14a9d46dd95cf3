import type { Service } from '@barbershop/core/contract/services';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { formatCount, formatDuration, formatMoney } from '@/services/format';
import { ServiceSheet } from './service-sheet';

interface CardProps {
  service: Service;
  onPress: () => void;
}

function OfferedService({ service, onPress }: CardProps): ReactElement {
  const { name, active, durationMin, points } = service;
  const price = formatMoney(service.priceCents, useOwnShop().currency);
  const terms = `${formatDuration(durationMin)} · ${formatCount(points, 'point')}`;
  return (
    <Card
      label={`${name}, ${price}, ${terms}${active ? '' : ', inactive'}`}
      onPress={onPress}
    >
      <Row>
        <Column grow gap="xs">
          <Text variant="strong" color={active ? 'strong' : 'muted'}>
            {name}
          </Text>
          <Text variant="small">{terms}</Text>
          {!active && <Badge label="Inactive" />}
        </Column>
        <Text variant="strong" color={active ? 'accent' : 'muted'}>
          {price}
        </Text>
      </Row>
    </Card>
  );
}

export function Services(): ReactElement {
  const read = useCall('listServices', { shopId: useOwnShop().id });
  const [editing, setEditing] = useState<{ service?: Service } | null>(null);
  const add = { label: 'Add a service', onPress: () => setEditing({}) };

  return (
    <Page
      title="Services"
      onRefresh={read.refetch}
      action={<IconButton variant="primary" icon={Plus} {...add} />}
    >
      <QueryState query={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Scissors}
              title="No services yet"
              hint="Customers can find and book you once you offer one."
              action={{ ...add, label: 'Add your first service' }}
            />
          ) : (
            <Column gap="md">
              {!items.some(({ active }) => active) && (
                <Callout
                  tone="warning"
                  message="No service is active, so customers cannot find or book you."
                />
              )}
              {items.map((service) => (
                <OfferedService
                  key={service.id}
                  service={service}
                  onPress={() => setEditing({ service })}
                />
              ))}
            </Column>
          )
        }
      </QueryState>
      {editing && (
        <ServiceSheet {...editing} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
}
