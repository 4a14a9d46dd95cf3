import { hoursOn } from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scissors from 'lucide-react-native/icons/scissors';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { VisibilityCard } from '@/components/shops/visibility-card';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { MenuRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { refresh } from '@/hooks/query-client';
import { useTeam } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { counted } from '@/services/format/counts';
import { describeRanges } from '@/services/format/hours-text';

export function ShopMenu({ navigation }: RouteProps<'Shop'>): ReactElement {
  const shop = useOwnShop();
  const inShop = { shopId: shop.id };
  const services = useCall('listServices', inShop, { background: true }).data;
  const hours = useCall('readHours', inShop, { background: true }).data;
  const offered = services?.items.filter(({ active }) => active);

  const team = useTeam(shop.id).members.filter(({ active }) => active);
  const forEveryone = (
    <RowCard>
      <MenuRow
        icon={QrCode}
        label={t`Your link`}
        hint={t`Clients book from it, with no app`}
        onPress={() => navigation.navigate('ShopLink')}
      />
      <MenuRow
        icon={Banknote}
        label={t`Takings`}
        onPress={() => navigation.navigate('Takings')}
      />
    </RowCard>
  );
  if (!shop.isOwner)
    return (
      <Page title={t`Shop`} subtitle={shop.name}>
        {forEveryone}
        <Text variant="small">{t`Your time off is in the agenda. The owner changes services, hours and settings.`}</Text>
      </Page>
    );

  return (
    <Page title={t`Shop`} subtitle={shop.name} onRefresh={() => refresh()}>
      <VisibilityCard />
      {forEveryone}
      <RowCard>
        <MenuRow
          icon={Scissors}
          label={t`Services`}
          hint={offered && counted.activeServices(offered.length)}
          onPress={() => navigation.navigate('Services')}
        />
        <MenuRow
          icon={Clock}
          label={t`Hours`}
          hint={
            hours &&
            t`Today: ${describeRanges(hoursOn(hours, shop.today), '\n')}`
          }
          onPress={() => navigation.navigate('Hours')}
        />
        <MenuRow
          icon={Users}
          label={team.length > 1 ? t`Team` : t`Add a barber`}
          hint={team.length > 1 ? counted.barbers(team.length) : undefined}
          onPress={() => navigation.navigate('Team')}
        />
      </RowCard>
      <RowCard>
        <MenuRow
          icon={Gift}
          label={t`Points program`}
          hint={t`${shop.rewardDescription} for ${formatPoints(shop.pointsRewardThreshold)}`}
          onPress={() => navigation.navigate('PointsProgram')}
        />
        <MenuRow
          icon={ChartColumn}
          label={t`Points overview`}
          hint={t`Rewards ready and nearly so`}
          onPress={() => navigation.navigate('PointsOverview')}
        />
      </RowCard>
      <RowCard>
        <MenuRow
          icon={MapPin}
          label={t`Location`}
          hint={shop.address}
          onPress={() => navigation.navigate('ShopLocation')}
        />
        <MenuRow
          icon={Settings}
          label={t`Settings`}
          hint={t`Name, photo and booking rules`}
          onPress={() => navigation.navigate('ShopSettings')}
        />
        <MenuRow
          icon={ArrowUpDown}
          label={t`Import and export`}
          onPress={() => navigation.navigate('Transfer')}
        />
      </RowCard>
    </Page>
  );
}
