import type {
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import { plural, t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { HoursChangeFlow } from '@/hooks/hours-change';
import type { Seat } from './other-seat';
import { ShopClockNote } from './shop-clock-note';
import { type Action, ACTIONS, StrandedCard } from './stranded-card';

const SHOWN_AT_FIRST = 50;

interface Props {
  title: string;
  flow: HoursChangeFlow;
  dirty: boolean;
  saveLabel: string;
  /** What may become of a stranded visit.  */
  actions?: Action[];
  onSave: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

function decisionFor(
  { appointment, proposed }: Stranded,
  action: Action,
  otherwise: 'keep' | 'cancel',
): StrandedDecision {
  const about = {
    appointmentId: appointment.id,
    expectedStartAt: appointment.startAt,
  };
  if (action !== 'move') return { ...about, action };
  return proposed
    ? { ...about, action, startAt: proposed.startAt, staffId: proposed.staffId }
    : { ...about, action: otherwise };
}

/** "Save: move 2, cancel 1". */
function labelFor(decisions: StrandedDecision[]): string {
  const counts = ACTIONS.flatMap((action) => {
    const { length } = decisions.filter((each) => each.action === action);
    return length > 0
      ? {
          move: t`move ${length}`,
          keep: t`keep ${length}`,
          cancel: t`cancel ${length}`,
        }[action]
      : [];
  });
  return t`Save: ${counts.join(', ')}`;
}

/** An editor of hours, which gives way to a review when its change strands appointments. */
export function HoursSheet({
  title,
  flow,
  dirty,
  saveLabel,
  actions = ACTIONS,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const [chosen, setChosen] = useState<Record<string, Action>>({});
  const [seats, setSeats] = useState<Record<string, Seat>>({});
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const stranded = flow.stranded?.map(({ appointment, proposed }) => ({
    appointment,
    proposed: seats[appointment.id] ?? proposed,
  }));
  if (!stranded) {
    return (
      <Sheet
        title={title}
        dirty={dirty}
        onClose={onClose}
        footer={<WriteButton write={flow} label={saveLabel} onPress={onSave} />}
      >
        <ShopClockNote />
        {children}
      </Sheet>
    );
  }

  const decide = (each: Stranded): StrandedDecision =>
    decisionFor(
      each,
      chosen[each.appointment.id] ?? 'move',
      actions.includes('keep') ? 'keep' : 'cancel',
    );
  const decisions = stranded.map(decide);
  const chooseForAll = (action: Action): void =>
    setChosen(
      Object.fromEntries(
        stranded.map(({ appointment }) => [appointment.id, action]),
      ),
    );
  return (
    <Sheet
      dirty
      title={plural(stranded.length, {
        one: '# appointment affected',
        other: '# appointments affected',
      })}
      onClose={onClose}
      footer={
        <>
          {flow.overtaken && (
            <Callout
              tone="warning"
              message={t`Your agenda changed meanwhile, so nothing was saved. Check the list again.`}
            />
          )}
          <WriteButton
            write={flow}
            label={labelFor(decisions)}
            onPress={() => flow.decide(decisions)}
          />
          <Button
            compact
            variant="plain"
            label={t`Back`}
            onPress={flow.leaveReview}
          />
        </>
      }
    >
      <Text variant="small">{t`Nothing is saved yet. Customers with the app are told of a move or a cancellation.`}</Text>
      {stranded.length > 1 && (
        <Row gap="sm" wrap>
          {actions.map((action) => (
            <Chip
              key={action}
              label={
                { move: t`Move all`, keep: t`Keep all`, cancel: t`Cancel all` }[
                  action
                ]
              }
              onPress={() => chooseForAll(action)}
            />
          ))}
        </Row>
      )}
      {stranded.slice(0, shown).map((each) => (
        <StrandedCard
          key={each.appointment.id}
          {...each}
          action={decide(each).action}
          actions={actions}
          onSeat={(seat) => {
            setSeats({ ...seats, [each.appointment.id]: seat });
            setChosen({ ...chosen, [each.appointment.id]: 'move' });
          }}
          onChoose={(action) =>
            setChosen({ ...chosen, [each.appointment.id]: action })
          }
        />
      ))}
      {stranded.length > shown && (
        <Button
          compact
          variant="plain"
          label={t`Show more`}
          onPress={() => setShown(shown + SHOWN_AT_FIRST)}
        />
      )}
    </Sheet>
  );
}
