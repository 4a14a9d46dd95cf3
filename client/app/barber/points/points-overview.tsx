import type { OutputOf } from '@barbershop/core/contract';
import {
  POINTS_GROUPS,
  type PointsGroup,
} from '@barbershop/core/contract/points';
import { LAPSED_DAYS } from '@barbershop/core/points';
import { plural, t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { type ReactElement, useState } from 'react';
import { GradientPanel, onPanel } from '@/components/points/gradient-panel';
import { formatPoints } from '@/components/points/points-words';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { MissingAnswer, StaleNote } from '@/components/ui/query-state';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { formatMoney, formatNumber } from '@/services/format';
import { counted } from '@/services/format/counts';
import { type } from '@/theme';
import { CustomerCard } from '../customers/customer-card';
import { MonthChart } from './month-chart';
import { Nudge } from './nudge';
import { styles } from './points-overview-styles';

type Overview = OutputOf<'readPointsOverview'>;

function groupWords(): Record<
  PointsGroup,
  { label: string; icon: LucideIcon; nobody: string; hint: string }
> {
  return {
    ready: {
      label: t`Reward ready`,
      icon: Gift,
      nobody: t`Nobody has a reward ready`,
      hint: t`Customers show here once they have enough points.`,
    },
    close: {
      label: t`One visit away`,
      icon: Footprints,
      nobody: t`Nobody is one visit away`,
      hint: t`Customers show here when their usual visit would unlock a reward.`,
    },
    due: {
      label: t`Due back`,
      icon: CalendarClock,
      nobody: t`Nobody is due back`,
      hint: t`Regulars show here when they are past their usual gap between visits, with nothing booked.`,
    },
    lapsed: {
      label: t`Not seen in ${LAPSED_DAYS}\u00a0days`,
      icon: Hourglass,
      nobody: t`Nobody has drifted away`,
      hint: t`Customers show here when they hold points and have not come for ${LAPSED_DAYS} days.`,
    },
  };
}

function Totals({
  outstanding,
  holders,
  rewardsReady,
  rewardsCostCents,
  friendsBrought,
}: Overview): ReactElement {
  const { rewardDescription, pointsRewardThreshold, currency, referralPoints } =
    useOwnShop();
  const figures = [
    {
      label: t`Points outstanding`,
      figure: outstanding,
      detail: t`held by ${counted.customers(holders)}`,
    },
    {
      label: t`Rewards ready`,
      figure: rewardsReady,
      detail: t`${rewardDescription}, at ${formatPoints(pointsRewardThreshold)}`,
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
            <Text style={[type.display, onPanel]}>{formatNumber(figure)}</Text>
            <Text variant="caption" numberOfLines={3} style={onPanel}>
              {detail}
            </Text>
          </Column>
        ))}
      </Row>
      <Column>
        <Text
          variant="small"
          style={onPanel}
        >{t`Rewards cost ${formatMoney(rewardsCostCents, currency)} this month`}</Text>
        {referralPoints + friendsBrought > 0 && (
          <Text variant="small" style={onPanel}>
            {plural(friendsBrought, {
              one: '# friend brought',
              other: '# friends brought',
            })}
          </Text>
        )}
      </Column>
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
  const { icon, nobody, hint } = groupWords()[group];

  const header = data && (
    <>
      <StaleNote query={overview} />
      <Totals {...data} />
      <MonthChart months={data.months} />
      <Row
        wrap
        gap="sm"
        role="radiogroup"
        aria-label={t`List`}
        style={styles.tiles}
      >
        {POINTS_GROUPS.map((each) => (
          <Card
            key={each}
            label={`${groupWords()[each].label}, ${counted.customers(data.groups[each])}`}
            selected={each === group}
            onPress={() => setGroup(each)}
            style={styles.tile}
          >
            <Text
              centered
              color={each === group ? 'accent' : 'strong'}
              style={type.section}
            >
              {formatNumber(data.groups[each])}
            </Text>
            <Text variant="caption" centered>
              {groupWords()[each].label}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );

  return (
    <Page
      scroll={false}
      title={t`Points overview`}
      action={
        <IconButton
          icon={Settings2}
          label={t`Points program`}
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
            <Column gap="xs">
              <CustomerCard
                customer={customer}
                onPick={() =>
                  navigation.navigate('CustomerDetail', {
                    customerId: customer.id,
                  })
                }
              />
              {(group === 'due' || group === 'lapsed') && (
                <Nudge key={customer.id} customer={customer} />
              )}
            </Column>
          )}
          empty={<EmptyState icon={icon} title={nobody} hint={hint} />}
        />
      ) : (
        <MissingAnswer query={overview} />
      )}
    </Page>
  );
}
