import { t } from '@lingui/core/macro';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { EmailConfirmation } from '@/components/notices/email-confirmation';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card, RowCard } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { MenuRow } from '@/components/ui/rows';
import { Column, Row, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/clock';
import { useMyAppointments } from '@/hooks/my-appointments';
import { useAppNavigation, useOpenTab } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { useStore } from '@/hooks/use-store';
import { openedToken, rememberedLinks } from '@/services/device/private-links';
import { formatDay } from '@/services/format';
import { BookAgainButton } from '../booking/book-again-button';
import { BarberCard } from './barber-card';
import { DueBack } from './due-back';
import { styles } from './home-styles';
import { NextAppointment } from './next-appointment';

export function HomeOverview({
  onSearch,
}: {
  onSearch: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const shops = useCall('listMyShops', {}, { whole: true });
  const { upcoming, past } = useMyAppointments();
  const now = useNow();
  // A list that was saved for offline use may begin with visits that are over.
  const next = upcoming.data?.items.find(({ endAt }) => new Date(endAt) > now);
  const lastVisit = past.data?.items.find(
    ({ status, shopClosed }) => status === 'completed' && !shopClosed,
  );

  const cards = useCall('listPointsCards', {}, { background: true }).data
    ?.items;
  const dueVisit = past.data?.items.find(
    ({ status, shopId, shopClosed }) =>
      status === 'completed' &&
      !shopClosed &&
      cards?.some((card) => card.dueBack && card.shopId === shopId),
  );
  const [link] = useStore(rememberedLinks);
  const enterCode = (): void => navigation.navigate('Invite');

  return (
    <Column gap="lg">
      {next && <NextAppointment appointment={next} />}
      <EmailConfirmation />
      {link && (
        <Callout
          message={t`This device has a guest’s visits at ${link.shopName}.`}
          action={{
            label: t`See whose they are`,
            onPress: () => {
              openedToken.set(link.token);
              navigation.navigate('PrivateLink');
            },
          }}
        />
      )}
      {dueVisit && <DueBack visit={dueVisit} />}
      {lastVisit && lastVisit !== dueVisit && (
        <Card>
          <Row wrap>
            <Column grow style={styles.lastVisit}>
              <Text variant="caption">{t`Last visit, ${formatDay(lastVisit.startAt, 'monthDay')}`}</Text>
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
              title={t`My barbers`}
              action={
                <Button
                  compact
                  variant="plain"
                  label={t`Enter invite code`}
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
            <Section title={t`Find your barber`}>
              <Text>{t`Barbers that you book or follow stay here, with your points.`}</Text>
              <RowCard>
                <MenuRow
                  icon={Compass}
                  label={t`Discover barbers nearby`}
                  hint={t`See prices and free times`}
                  onPress={() => openTab('Discover')}
                />
                <MenuRow
                  icon={Search}
                  label={t`Search by name`}
                  hint={t`For one you already know`}
                  onPress={onSearch}
                />
                <MenuRow
                  icon={Ticket}
                  label={t`Enter invite code`}
                  hint={t`If your barber gave you one`}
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
