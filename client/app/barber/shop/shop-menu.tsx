import { hoursOn } from '@barbershop/core/hours';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scissors from 'lucide-react-native/icons/scissors';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { Page } from '@/components/page';
import { MenuRow } from '@/components/rows';
import { VisibilityCard } from '@/components/visibility-card';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { refresh } from '@/hooks/query-client';
import { useCall } from '@/hooks/use-call';
import { formatCount } from '@/services/format';
import { describeRanges } from '@/services/hours-text';

export function ShopMenu({ navigation }: RouteProps<'Shop'>): ReactElement {
  const shop = useOwnShop();
  const inShop = { shopId: shop.id };
  const services = useCall('listServices', inShop, { background: true }).data;
  const hours = useCall('readHours', inShop, { background: true }).data;
  const offered = services?.items.filter(({ active }) => active);

  return (
    <Page title="Shop" subtitle={shop.name} onRefresh={() => refresh()}>
      <VisibilityCard />
      <RowCard>
        <MenuRow
          icon={Scissors}
          label="Services"
          hint={offered && formatCount(offered.length, 'active service')}
          onPress={() => navigation.navigate('Services')}
        />
        <MenuRow
          icon={Clock}
          label="Hours"
          hint={
            hours &&
            `Today: ${describeRanges(hoursOn(hours, shop.today), '\n')}`
          }
          onPress={() => navigation.navigate('Hours')}
        />
      </RowCard>
      <RowCard>
        <MenuRow
          icon={Gift}
          label="Points program"
          hint={`${shop.rewardDescription} for ${formatCount(shop.pointsRewardThreshold, 'point')}`}
          onPress={() => navigation.navigate('PointsProgram')}
        />
        <MenuRow
          icon={ChartColumn}
          label="Points overview"
          hint="Rewards ready and nearly so"
          onPress={() => navigation.navigate('PointsOverview')}
        />
      </RowCard>
      <RowCard>
        <MenuRow
          icon={MapPin}
          label="Location"
          hint={shop.address}
          onPress={() => navigation.navigate('ShopLocation')}
        />
        <MenuRow
          icon={Settings}
          label="Settings"
          hint="Name, photo and booking rules"
          onPress={() => navigation.navigate('ShopSettings')}
        />
      </RowCard>
    </Page>
  );
}
