import { dateAfter } from '@barbershop/core/calendar-date';
import type { Takings } from '@barbershop/core/contract/book';
import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { GradientPanel, onPanel } from '@/components/points/gradient-panel';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Segments } from '@/components/ui/segments';
import { Column, Row, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useTeam } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { formatMoney } from '@/services/format';
import { counted, dotted } from '@/services/format/counts';
import { type } from '@/theme';
import { nameOfPeriod, periodAround, type Unit } from './period';
import { TakingsChart } from './takings-chart';

function Shares({
  title,
  shares,
}: {
  title: string;
  shares: Takings['services'];
}): ReactElement | null {
  const { currency } = useOwnShop();
  if (shares.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {shares.map(({ name, visits, takenCents }, place) => (
          <Row key={place}>
            <Column grow>
              <Text color="strong">{name}</Text>
              <Text variant="small">{counted.visits(visits)}</Text>
            </Column>
            <Text variant="strong">{formatMoney(takenCents, currency)}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

function factsOf({ visits, noShows, bookedMin, workingMin }: Takings): string {
  const percent = Math.round((100 * bookedMin) / workingMin);
  return dotted(
    counted.visits(visits),
    counted.noShows(noShows),
    workingMin > 0 && t`${percent}% full`,
  );
}

export function TakingsPage(): ReactElement {
  const { id: shopId, today, currency, isOwner } = useOwnShop();
  const { members } = useTeam(shopId);
  const [unit, setUnit] = useState<Unit>('day');
  const [date, setDate] = useState(today);
  const period = periodAround(date, unit);
  const earlier = periodAround(dateAfter(period.from, -1), unit);
  const charted = unit === 'day' ? periodAround(date, 'week') : period;
  const query = useCall(
    'readTakings',
    { shopId, ...period },
    { background: true },
  );
  const before = useCall(
    'readTakings',
    { shopId, ...earlier },
    { background: true },
  ).data;
  const days =
    useCall('readTakings', { shopId, ...charted }, { background: true }).data
      ?.days ?? [];

  return (
    <Page
      title={isOwner ? t`Takings` : t`Your takings`}
      onRefresh={query.refetch}
      header={
        <>
          <Segments
            value={unit}
            onChange={setUnit}
            options={[
              { value: 'day', label: t`Day` },
              { value: 'week', label: t`Week` },
              { value: 'month', label: t`Month` },
            ]}
          />
          <Row>
            <IconButton
              variant="plain"
              icon={ChevronLeft}
              label={t`Earlier`}
              onPress={() => setDate(earlier.to)}
            />
            <Column grow>
              <Text variant="strong" centered>
                {nameOfPeriod(period, unit, today)}
              </Text>
            </Column>
            <IconButton
              variant="plain"
              icon={ChevronRight}
              label={t`Later`}
              disabled={period.to >= today}
              onPress={() => setDate(dateAfter(period.to, 1))}
            />
          </Row>
        </>
      }
    >
      <QueryState query={query}>
        {(takings) => (
          <>
            <GradientPanel>
              <Column>
                <Text style={[type.display, onPanel]}>
                  {formatMoney(takings.takenCents, currency)}
                </Text>
                <Text variant="small" style={onPanel}>
                  {factsOf(takings)}
                </Text>
              </Column>
              {before && (
                <Column>
                  <Text
                    variant="label"
                    style={onPanel}
                  >{`${nameOfPeriod(earlier, unit, today)}: ${formatMoney(before.takenCents, currency)}`}</Text>
                  <Text variant="caption" style={onPanel}>
                    {factsOf(before)}
                  </Text>
                </Column>
              )}
            </GradientPanel>
            <TakingsChart period={charted} days={days} />
            {isOwner && members.length > 1 && (
              <Shares
                title={t`By barber`}
                shares={takings.barbers.map((sums) => ({
                  ...sums,
                  name:
                    members.find(({ id }) => id === sums.staffId)?.name ?? '',
                }))}
              />
            )}
            <Shares title={t`By service`} shares={takings.services} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
