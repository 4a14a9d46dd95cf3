import type { Service } from '@barbershop/core/contract/services';
import { t } from '@lingui/core/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { priceWords, ServiceGroups } from '@/components/shops/service-filter';
import { Badge } from '@/components/ui/badge';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { refresh } from '@/hooks/query-client';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatDuration } from '@/services/format';
import { ServiceSheet } from './service-sheet';

interface CardProps {
  service: Service;
  onPress: () => void;
}

function OfferedService({ service, onPress }: CardProps): ReactElement {
  const { name, active, durationMin, points } = service;
  const price = priceWords([service], useOwnShop().currency);
  const terms = `${formatDuration(durationMin)} · ${formatPoints(points)}`;
  return (
    <Card
      label={[name, price, terms, ...(active ? [] : [t`Inactive`])].join(', ')}
      onPress={onPress}
    >
      <Row>
        <Column grow gap="xs">
          <Text variant="strong" color={active ? 'strong' : 'muted'}>
            {name}
          </Text>
          <Text variant="small">{terms}</Text>
          {!active && <Badge label={t`Inactive`} />}
        </Column>
        <Text variant="strong" color={active ? 'accent' : 'muted'}>
          {price}
        </Text>
      </Row>
    </Card>
  );
}

function OrderSheet({
  services,
  onClose,
}: {
  services: Service[];
  onClose: () => void;
}): ReactElement {
  const place = useCallMutation('placeService', {
    refreshes: [],
    onDone: () => refresh(['listServices']),
  });
  return (
    <Sheet title={t`Order of services`} onClose={onClose}>
      {services.map(({ id: serviceId, name }, index) => {
        const putBefore = (other: number): unknown =>
          place.run({
            serviceId,
            beforeServiceId: services[other]?.id ?? null,
          });
        return (
          <Row key={serviceId} gap="sm">
            <Column grow>
              <Text color="strong">{name}</Text>
            </Column>
            <IconButton
              icon={ChevronUp}
              label={t`Move ${name} up`}
              disabled={place.busy || index === 0}
              onPress={() => putBefore(index - 1)}
            />
            <IconButton
              icon={ChevronDown}
              label={t`Move ${name} down`}
              disabled={place.busy || index === services.length - 1}
              onPress={() => putBefore(index + 2)}
            />
          </Row>
        );
      })}
    </Sheet>
  );
}

export function Services(): ReactElement {
  const [ordering, setOrdering] = useState(false);
  const read = useCall('listServices', { shopId: useOwnShop().id });
  const [editing, setEditing] = useState<{ service?: Service } | null>(null);
  const all = read.data?.items ?? [];
  const add = { label: t`Add a service`, onPress: () => setEditing({}) };

  return (
    <Page
      title={t`Services`}
      onRefresh={read.refetch}
      action={
        <>
          {all.length > 1 && (
            <IconButton
              icon={ArrowUpDown}
              label={t`Order of services`}
              onPress={() => setOrdering(true)}
            />
          )}
          <IconButton variant="primary" icon={Plus} {...add} />
        </>
      }
    >
      <QueryState query={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Scissors}
              title={t`No services yet`}
              hint={t`Customers can find and book you once you offer one.`}
              action={{ ...add, label: t`Add your first service` }}
            />
          ) : (
            <Column gap="md">
              {!items.some(({ active }) => active) && (
                <Callout
                  tone="warning"
                  message={t`No service is active, so customers cannot find or book you.`}
                />
              )}
              <ServiceGroups services={items}>
                {(group) =>
                  group.map((service) => (
                    <OfferedService
                      key={service.id}
                      service={service}
                      onPress={() => setEditing({ service })}
                    />
                  ))
                }
              </ServiceGroups>
            </Column>
          )
        }
      </QueryState>
      {ordering && (
        <OrderSheet services={all} onClose={() => setOrdering(false)} />
      )}
      {editing && (
        <ServiceSheet {...editing} all={all} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
}
