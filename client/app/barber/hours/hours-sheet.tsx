import type {
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Chip } from '@/components/chip';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import type { HoursChangeFlow } from '@/hooks/hours-change';
import { formatCount } from '@/services/format';
import { ShopClockNote } from './shop-clock-note';
import { ACTION_WORDS, StrandedCard, type Action } from './stranded-card';

interface Props {
  title: string;
  flow: HoursChangeFlow;
  dirty: boolean;
  saveLabel: string;
  onSave: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

function decisionFor(
  { appointment, proposed }: Stranded,
  action: Action = 'move',
): StrandedDecision {
  const about = {
    appointmentId: appointment.id,
    expectedStartAt: appointment.startAt,
  };
  if (action !== 'move') return { ...about, action };
  return proposed
    ? { ...about, action, startAt: proposed.startAt }
    : { ...about, action: 'keep' };
}

/** "Save: move 2, cancel 1". */
function labelFor(decisions: StrandedDecision[]): string {
  const counts = ACTION_WORDS.flatMap(([action]) => {
    const { length } = decisions.filter((each) => each.action === action);
    return length > 0 ? `${action} ${length}` : [];
  });
  return `Save: ${counts.join(', ')}`;
}

/** An editor of hours, which gives way to a review when its change strands appointments. */
export function HoursSheet({
  title,
  flow,
  dirty,
  saveLabel,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const [chosen, setChosen] = useState<Record<string, Action>>({});
  const { stranded } = flow;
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
    decisionFor(each, chosen[each.appointment.id]);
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
      title={`${formatCount(stranded.length, 'appointment')} affected`}
      onClose={onClose}
      footer={
        <>
          {flow.overtaken && (
            <Callout
              tone="warning"
              message="Your agenda changed meanwhile, so nothing was saved. Check the list again."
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
            label="Back to the hours"
            onPress={flow.leaveReview}
          />
        </>
      }
    >
      <Text variant="small">
        Nothing is saved yet. Customers with the app are told of a move or a
        cancellation.
      </Text>
      {stranded.length > 1 && (
        <Row gap="sm" wrap>
          {ACTION_WORDS.map(([action, word]) => (
            <Chip
              key={action}
              label={`${word} all`}
              onPress={() => chooseForAll(action)}
            />
          ))}
        </Row>
      )}
      {stranded.map((each) => (
        <StrandedCard
          key={each.appointment.id}
          {...each}
          action={decide(each).action}
          onChoose={(action) =>
            setChosen({ ...chosen, [each.appointment.id]: action })
          }
        />
      ))}
    </Sheet>
  );
}
