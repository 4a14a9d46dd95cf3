import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card, RowCard } from '@/components/card';
import { QueryState } from '@/components/query-state';
import { MenuRow } from '@/components/rows';
import { Column, Row, Section } from '@/components/stack';
import { Text } from '@/components/text';
import { useMyAppointments } from '@/hooks/my-appointments';
import { useAppNavigation, useOpenTab } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { useNow } from '@/hooks/clock';
import { formatDay } from '@/services/format';
import { BookAgainButton } from '../booking/book-again-button';
import { BarberCard } from './barber-card';
import { styles } from './home-styles';
import { NextAppointment } from './next-appointment';

export function HomeOverview({
  onSearch,
}: {
  onSearch: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const shops = useCall('listMyShops', {});
  const { upcoming, past } = useMyAppointments();
  const now = useNow();
  // A list that was saved for offline use may begin with visits that are over.
  const next = upcoming.data?.items.find(({ endAt }) => new Date(endAt) > now);
  const lastVisit = past.data?.items.find(
    ({ status, shopClosed }) => status === 'completed' && !shopClosed,
  );

  const enterCode = (): void => navigation.navigate('Invite');

  return (
    <Column gap="lg">
      {next && <NextAppointment appointment={next} />}
      {lastVisit && (
        <Card>
          <Row>
            <Column grow>
              <Text variant="caption">
                Last visit, {formatDay(lastVisit.startAt, 'monthDay')}
              </Text>
              <Text variant="strong" numberOfLines={2}>
                {lastVisit.serviceName}
              </Text>
              <Text variant="small" numberOfLines={2}>
                {lastVisit.shopName}
              </Text>
            </Column>
            <BookAgainButton visit={lastVisit} />
          </Row>
        </Card>
      )}
      <QueryState query={shops}>
        {({ items }) =>
          items.length > 0 ? (
            <Section
              title="My barbers"
              action={
                <Button
                  compact
                  variant="plain"
                  label="Enter invite code"
                  style={styles.flush}
                  onPress={enterCode}
                />
              }
            >
              {items.map((shop) => (
                <BarberCard key={shop.id} shop={shop} />
              ))}
            </Section>
          ) : (
            <Section title="Find your barber">
              <Text>
                Barbers that you book or follow stay here, with your points.
              </Text>
              <RowCard>
                <MenuRow
                  icon={Compass}
                  label="Discover barbers nearby"
                  hint="See prices and free times"
                  onPress={() => openTab('Discover')}
                />
                <MenuRow
                  icon={Search}
                  label="Search by name"
                  hint="For one you already know"
                  onPress={onSearch}
                />
                <MenuRow
                  icon={Ticket}
                  label="Enter invite code"
                  hint="If your barber gave you one"
                  onPress={enterCode}
                />
              </RowCard>
            </Section>
          )
        }
      </QueryState>
    </Column>
  );
}
