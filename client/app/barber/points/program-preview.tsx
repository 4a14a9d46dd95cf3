import type { Service } from '@barbershop/core/contract/services';
import { visitsToGo } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { GradientPanel, onPanel } from '@/components/points/gradient-panel';
import { formatPoints, paceWords } from '@/components/points/points-words';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { formatMoney } from '@/services/format';
import { ON_GRADIENT, type } from '@/theme';

interface Props {
  reward: string;
  threshold: number;
  /** Left out while they are being read. */
  services?: Service[];
}

/** What the settings come to in visits and money, going by the first service that earns. */
export function ProgramPreview({
  reward,
  threshold,
  services,
}: Props): ReactElement {
  const { currency } = useOwnShop();
  const service = services?.find(({ active, points }) => active && points > 0);
  const visits = service && visitsToGo(0, threshold, service.points);
  const basis =
    service && visits
      ? t`Going by ${service.name}: ${formatMoney(visits * service.priceCents, currency)} spent per reward`
      : services && t`No service earns points yet. Set one below.`;
  return (
    <GradientPanel>
      <Row gap="sm">
        <Gift size={20} color={ON_GRADIENT.strong} />
        <Column grow>
          <Text variant="label" style={onPanel}>
            {t`${reward} for ${formatPoints(threshold)}`}
          </Text>
        </Column>
      </Row>
      <Column gap="xs" aria-live="polite">
        {service && (
          <Text style={[type.section, onPanel]}>
            {paceWords(threshold, service.points)}
          </Text>
        )}
        {basis && (
          <Text variant="small" style={onPanel}>
            {basis}
          </Text>
        )}
      </Column>
    </GradientPanel>
  );
}
