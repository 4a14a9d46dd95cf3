import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Avatar } from '@/components/ui/photo';
import { QueryState } from '@/components/ui/query-state';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { counted, dotted } from '@/services/format/counts';
import { BarberSheet } from './barber-sheet';

export function dutiesInWords({ active, serviceIds }: StaffMember): string {
  if (!active) return t`Has left`;
  if (serviceIds === null) return t`Every service`;
  return serviceIds.length > 0
    ? counted.services(serviceIds.length)
    : t`Takes no bookings`;
}

export function TeamList({ navigation }: RouteProps<'Team'>): ReactElement {
  const query = useCall('listStaff', { shopId: useOwnShop().id });
  const [adding, setAdding] = useState(false);
  return (
    <Page
      title={t`Team`}
      onRefresh={query.refetch}
      footer={
        <Button
          icon={Plus}
          label={t`Add a barber`}
          onPress={() => setAdding(true)}
        />
      }
    >
      <Text variant="small">{t`Each barber is one more chair. You share one agenda, one customer list and one points card.`}</Text>
      <QueryState query={query}>
        {({ items }) =>
          items.map((member) => (
            <Card
              key={member.id}
              label={member.name}
              onPress={() =>
                navigation.navigate('Barber', { staffId: member.id })
              }
            >
              <Row>
                <Avatar name={member.name} photoUrl={member.photoUrl} />
                <Column grow>
                  <Text
                    variant="strong"
                    color={member.active ? 'strong' : 'muted'}
                  >
                    {member.name}
                  </Text>
                  <Text variant="small">
                    {dotted(member.isOwner && t`Owner`, dutiesInWords(member))}
                  </Text>
                </Column>
              </Row>
            </Card>
          ))
        }
      </QueryState>
      {adding && <BarberSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
