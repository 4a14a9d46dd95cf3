import {
  type TypedDay,
  type WeeklyBlock,
  withWeekdays,
} from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { ToggleRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useExpected, useHoursChange } from '@/hooks/hours-change';
import { formatWeekday } from '@/services/format';
import { describeRanges, WEEK } from '@/services/format/hours-text';
import { toast } from '@/services/toast';
import { HoursCard } from './hours-card';
import { HoursSheet } from './hours-sheet';
import { RangeFields } from './range-fields';
import { useSavedRangesForm } from './ranges-form';
import { WeekdayChips } from './weekday-chips';

interface Props {
  weekday: number;
  blocks: WeeklyBlock[];
  /** Whose own hours these are, if not the shop's. */
  staffId?: string;
  onClose: () => void;
}

function WeekdaySheet({
  weekday,
  blocks,
  staffId,
  onClose,
}: Props): ReactElement {
  const own = blocks.filter((block) => block.weekday === weekday);
  const wasOpen = own.length > 0;
  const [switched, setOpen] = useState<boolean>();
  const open = switched ?? wasOpen;
  const [alsoOn, setAlsoOn] = useState<number[]>([]);
  // A day that is being opened starts from another day's hours.
  const model = blocks.filter((block) => block.weekday === blocks[0]?.weekday);
  const form = useSavedRangesForm(wasOpen ? own : model);
  const flow = useHoursChange(() => {
    onClose();
    toast.success(t`Hours saved`);
  });
  const dirty = form.formState.isDirty || open !== wasOpen || alsoOn.length > 0;
  const seen = useExpected(blocks, dirty, flow);

  function propose(typed: TypedDay): Promise<unknown> {
    const weekdays = [weekday, ...alsoOn];
    const isEdited = (block: WeeklyBlock): boolean =>
      weekdays.includes(block.weekday);
    const week = withWeekdays(blocks, weekdays, typed);
    return flow.propose({
      ...(staffId
        ? { staffHours: { staffId, blocks: week } }
        : { blocks: week }),
      expectedBlocks: [
        ...seen.filter(isEdited),
        ...blocks.filter((block) => !isEdited(block)),
      ],
    });
  }

  return (
    <HoursSheet
      title={t`Every ${formatWeekday(weekday)}`}
      flow={flow}
      dirty={dirty}
      saveLabel={t`Save hours`}
      onSave={
        open
          ? form.handleSubmit(propose)
          : () => propose({ ranges: [], nextDay: [] })
      }
      onClose={onClose}
    >
      {flow.wasStale && (
        <Text variant="label">{t`Currently: ${describeRanges(own)}`}</Text>
      )}
      <ToggleRow
        label={staffId ? t`Works` : t({ message: 'Open', context: 'hours' })}
        value={open}
        onChange={setOpen}
      />
      {open && <RangeFields form={form} />}
      <WeekdayChips
        label={open ? t`Use the same hours on` : t`Also close on`}
        except={weekday}
        value={alsoOn}
        onChange={setAlsoOn}
      />
    </HoursSheet>
  );
}

/** A card for each weekday, which opens its editor. */
export function WeeklyHours(
  week: Pick<Props, 'blocks' | 'staffId'>,
): ReactElement {
  const [weekday, setWeekday] = useState<number | null>(null);
  return (
    <>
      {WEEK.map((each) => (
        <HoursCard
          key={each}
          when={formatWeekday(each)}
          ranges={week.blocks.filter((block) => block.weekday === each)}
          onPress={() => setWeekday(each)}
        />
      ))}
      {weekday !== null && (
        <WeekdaySheet
          {...week}
          weekday={weekday}
          onClose={() => setWeekday(null)}
        />
      )}
    </>
  );
}
