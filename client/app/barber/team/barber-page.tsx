import type { Invite } from '@barbershop/core/contract/invites';
import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import Coffee from 'lucide-react-native/icons/coffee';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { type ReactElement, useState } from 'react';
import { InviteSheet } from '@/app/barber/customers/invite-sheet';
import { DayHoursSheet } from '@/app/barber/hours/day-hours-sheet';
import { HoursSheet } from '@/app/barber/hours/hours-sheet';
import { WeeklyHours } from '@/app/barber/hours/weekday-sheet';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { PhotoChooser } from '@/components/ui/photo-chooser';
import { MissingAnswer } from '@/components/ui/query-state';
import { MenuRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useHoursChange } from '@/hooks/hours-change';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useTeam } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { toast } from '@/services/toast';
import { BarberSheet } from './barber-sheet';
import { dutiesInWords } from './team-list';

interface SheetProps {
  barber: StaffMember;
  onClose: () => void;
}

function LeavingSheet({
  barber: { id, name },
  onClose,
}: SheetProps): ReactElement {
  const flow = useHoursChange(() => {
    onClose();
    toast.success(t`${name} has left the team`);
  });
  return (
    <HoursSheet
      title={t`Remove ${name} from the team?`}
      flow={flow}
      dirty={false}
      actions={['move', 'cancel']}
      saveLabel={t`Remove`}
      onSave={() => flow.propose({ leavingStaffId: id })}
      onClose={onClose}
    >
      <Text>{t`Their access ends at once, and past visits keep their name. You first hand over or cancel any upcoming ones.`}</Text>
    </HoursSheet>
  );
}

function ShopHoursSheet({
  barber: { id: staffId, name },
  onClose,
}: SheetProps): ReactElement {
  const flow = useHoursChange(onClose);
  return (
    <HoursSheet
      title={t`Use the shop’s hours`}
      flow={flow}
      dirty={false}
      saveLabel={t`Save hours`}
      onSave={() => flow.propose({ staffHours: { staffId, blocks: null } })}
      onClose={onClose}
    >
      <Text>{t`${name} will work whenever the shop is open.`}</Text>
    </HoursSheet>
  );
}

function TimeOffSheet({ barber, onClose }: SheetProps): ReactElement {
  return (
    <DayHoursSheet
      task="off"
      date={useOwnShop().today}
      staffId={barber.id}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  details: BarberSheet,
  off: TimeOffSheet,
  shopHours: ShopHoursSheet,
  leaving: LeavingSheet,
};

function Chair({ barber }: Pick<SheetProps, 'barber'>): ReactElement {
  const { id: staffId, name, active } = barber;
  const shopBlocks = useCall('readHours', { shopId: useOwnShop().id }).data
    ?.blocks;
  const blocks = barber.blocks ?? shopBlocks;
  const [task, setTask] = useState<keyof typeof SHEETS | null>(null);
  const [invite, setInvite] = useState<Invite | null>(null);
  const issue = useCallMutation('inviteStaff', {
    refreshes: [],
    onDone: setInvite,
  });
  const setPhoto = useCallMutation('setStaffPhoto');
  const bringBack = useCallMutation('editStaff', { inline: true });
  const TaskSheet = task && SHEETS[task];

  return (
    <Page title={name}>
      {active ? (
        <>
          <PhotoChooser
            name={name}
            photoUrl={barber.photoUrl}
            busy={setPhoto.busy}
            onChange={(photo) =>
              setPhoto.run({ staffId, base64: photo?.base64 ?? null })
            }
          />
          <RowCard>
            <MenuRow
              icon={Scissors}
              label={t`Name and services`}
              hint={dutiesInWords(barber)}
              onPress={() => setTask('details')}
            />
            <MenuRow
              icon={Coffee}
              label={t`Time off`}
              onPress={() => setTask('off')}
            />
            {!barber.hasAccount && (
              <MenuRow
                icon={Ticket}
                label={t`Invite to sign in`}
                hint={t`For the agenda on their own phone`}
                disabled={issue.busy}
                onPress={() => issue.run({ staffId })}
              />
            )}
          </RowCard>
          <Section title={t`Working hours`}>
            <Text variant="small">{t`They are only booked while the shop is open.`}</Text>
            {blocks && <WeeklyHours blocks={blocks} staffId={staffId} />}
            {barber.blocks && (
              <Button
                compact
                variant="plain"
                icon={RotateCcw}
                label={t`Use the shop’s hours`}
                onPress={() => setTask('shopHours')}
              />
            )}
          </Section>
          {!barber.isOwner && (
            <Button
              compact
              variant="danger"
              icon={UserRoundMinus}
              label={t`Remove from the team`}
              onPress={() => setTask('leaving')}
            />
          )}
        </>
      ) : (
        <>
          <Callout tone="neutral" message={t`${name} has left the team`} />
          {!barber.gone && (
            <WriteButton
              write={bringBack}
              variant="outline"
              label={t`Bring them back`}
              onPress={() => bringBack.run({ staffId, active: true })}
            />
          )}
        </>
      )}
      {TaskSheet && <TaskSheet barber={barber} onClose={() => setTask(null)} />}
      {invite && (
        <InviteSheet
          invite={invite}
          barber={barber}
          onClose={() => setInvite(null)}
        />
      )}
    </Page>
  );
}

export function BarberPage({ route }: RouteProps<'Barber'>): ReactElement {
  const { query, members } = useTeam(useOwnShop().id);
  const barber = members.find(({ id }) => id === route.params.staffId);
  return barber ? (
    <Chair key={barber.id} barber={barber} />
  ) : (
    <Page title={t`Barber`}>
      <MissingAnswer query={query} />
    </Page>
  );
}
