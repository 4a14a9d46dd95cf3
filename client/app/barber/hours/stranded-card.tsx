import type {
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import { t } from '@lingui/core/macro';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { TimeLabel } from '@/components/appointments/time-label';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTeam } from '@/hooks/team';
import { callNumber } from '@/services/device/contact';
import { hearsNothing } from '@/hooks/untold-guests';
import { OtherSeat, type Seat } from './other-seat';

export type Action = StrandedDecision['action'];

export const ACTIONS: Action[] = ['move', 'keep', 'cancel'];

interface Props extends Stranded {
  action: Action;
  onChoose: (action: Action) => void;
  actions: Action[];
  onSeat: (seat: Seat) => void;
}

export function StrandedCard({
  appointment,
  proposed,
  action,
  actions,
  onChoose,
  onSeat,
}: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { members, hasTeam } = useTeam(appointment.shopId);
  const barber =
    hasTeam && members.find(({ id }) => id === proposed?.staffId)?.name;
  const words = { move: t`Move`, keep: t`Keep`, cancel: t`Cancel` };
  const { customerName, customerPhone, serviceName, startAt, shopOffsetMin } =
    appointment;
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {customerName} · {serviceName}
          </Text>
          <TimeLabel
            withDay
            variant="small"
            startAt={startAt}
            shopOffsetMin={shopOffsetMin}
          />
        </Column>
        {customerPhone && (
          <IconButton
            icon={Phone}
            label={t`Call ${customerName}`}
            onPress={() => callNumber(customerPhone)}
          />
        )}
      </Row>
      <Row wrap gap="sm" role="radiogroup" aria-label={customerName}>
        {actions.map((each) => (
          <Chip
            key={each}
            label={words[each]}
            spokenLabel={`${words[each]} ${customerName}`}
            selected={each === action}
            onPress={() =>
              each === 'move' && !proposed ? setPicking(true) : onChoose(each)
            }
          />
        ))}
      </Row>
      {action === 'move' && proposed && (
        <Column>
          <Text variant="caption">
            {barber ? t`Goes to ${barber}` : t`Moves to`}
          </Text>
          <TimeLabel
            withDay
            color="accent"
            startAt={proposed.startAt}
            shopOffsetMin={proposed.shopOffsetMin}
          />
        </Column>
      )}
      {action === 'move' && !picking && (
        <Button
          compact
          variant="plain"
          label={t`Another time`}
          spokenLabel={t`Another time for ${customerName}`}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <OtherSeat
          {...{ appointment, proposed }}
          onPick={(seat) => {
            setPicking(false);
            onSeat(seat);
          }}
        />
      )}
      {action === 'keep' && (
        <Text variant="small">{t`Stays where it is, outside your hours.`}</Text>
      )}
      {!proposed && <Text variant="small">{t`No free time fits it.`}</Text>}
      {action === 'cancel' && (
        <Text
          variant="small"
          color="danger"
        >{t`Will be cancelled. This cannot be undone.`}</Text>
      )}
      {hearsNothing(appointment) && action !== 'keep' && (
        <Badge tone="warning" label={t`Guest: let them know yourself`} />
      )}
    </Card>
  );
}
