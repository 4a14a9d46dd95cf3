import type { OutputOf } from '@barbershop/core/contract';
import {
  POINTS_GROUPS,
  type PointsGroup,
} from '@barbershop/core/contract/points';
import { LAPSED_DAYS } from '@barbershop/core/points';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { GradientPanel, onPanel } from '@/components/points/gradient-panel';
import { formatPoints } from '@/components/points/points-words';
import { MissingAnswer, StaleNote } from '@/components/query-state';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { formatCount } from '@/services/format';
import { type } from '@/theme';
import { CustomerCard } from '../customers/customer-card';
import { MonthChart } from './month-chart';
import { styles } from './points-overview-styles';

type Overview = OutputOf<'readPointsOverview'>;

const GROUPS: Record<
  PointsGroup,
  { label: string; icon: LucideIcon; nobody: string; hint: string }
> = {
  ready: {
    label: 'Reward ready',
    icon: Gift,
    nobody: 'Nobody has a reward ready',
    hint: 'Customers show here once they have enough points.',
  },
  close: {
    label: 'One visit away',
    icon: Footprints,
    nobody: 'Nobody is one visit away',
    hint: 'Customers show here when their usual visit would unlock a reward.',
  },
  lapsed: {
    label: `Not seen in ${LAPSED_DAYS}\u00a0days`,
    icon: Hourglass,
    nobody: 'Nobody has drifted away',
    hint: `Customers show here when they hold points and have not come for ${LAPSED_DAYS} days.`,
  },
};

function Totals({
  outstanding,
  holders,
  rewardsReady,
}: Overview): ReactElement {
  const { rewardDescription, pointsRewardThreshold } = useOwnShop();
  const figures = [
    {
      label: 'Points outstanding',
      figure: outstanding,
      detail: `held by ${formatCount(holders, 'customer')}`,
    },
    {
      label: 'Rewards ready',
      figure: rewardsReady,
      detail: `${rewardDescription}, at ${formatPoints(pointsRewardThreshold)}`,
    },
  ];
  return (
    <GradientPanel>
      <Row wrap gap="lg" style={styles.figures}>
        {figures.map(({ label, figure, detail }) => (
          <Column key={label} style={styles.figure}>
            <Text variant="caption" style={onPanel}>
              {label}
            </Text>
            <Text style={[type.display, onPanel]}>
              {figure.toLocaleString()}
            </Text>
            <Text variant="caption" numberOfLines={3} style={onPanel}>
              {detail}
            </Text>
          </Column>
        ))}
      </Row>
    </GradientPanel>
  );
}

export function PointsOverview({
  navigation,
}: RouteProps<'PointsOverview'>): ReactElement {
  const shopId = useOwnShop().id;
  const [group, setGroup] = useState<PointsGroup>('ready');
  const overview = useCall('readPointsOverview', { shopId });
  const customers = usePagedCall(
    'listPointsGroup',
    { shopId, group },
    { background: true },
  );
  const { data } = overview;
  const { icon, nobody, hint } = GROUPS[group];

  const header = data && (
    <>
      <StaleNote query={overview} />
      <Totals {...data} />
      <MonthChart months={data.months} />
      <Row gap="sm" role="radiogroup" aria-label="List" style={styles.tiles}>
        {POINTS_GROUPS.map((each) => (
          <Card
            key={each}
            label={`${GROUPS[each].label}, ${formatCount(data.groups[each], 'customer')}`}
            selected={each === group}
            onPress={() => setGroup(each)}
            style={styles.tile}
          >
            <Text
              centered
              color={each === group ? 'accent' : 'strong'}
              style={type.section}
            >
              {data.groups[each].toLocaleString()}
            </Text>
            <Text variant="caption" centered>
              {GROUPS[each].label}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );

  return (
    <Page
      scroll={false}
      title="Points overview"
      action={
        <IconButton
          icon={Settings2}
          label="Points program"
          onPress={() =>
            navigation.navigate('PointsProgram', undefined, { pop: true })
          }
        />
      }
    >
      {header ? (
        <PagedList
          query={customers}
          onRefresh={() =>
            Promise.all([overview.refetch(), customers.refetch()])
          }
          header={header}
          row={(customer) => (
            <CustomerCard
              customer={customer}
              onPick={() =>
                navigation.navigate('CustomerDetail', {
                  customerId: customer.id,
                })
              }
            />
          )}
          empty={<EmptyState icon={icon} title={nobody} hint={hint} />}
        />
      ) : (
        <MissingAnswer query={overview} />
      )}
    </Page>
  );
}
