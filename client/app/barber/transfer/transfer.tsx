import { EXPORT_SUBJECTS } from '@barbershop/core/contract/transfers';
import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { MenuRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { saveFile } from '@/services/device/files';
import { toast } from '@/services/toast';

export function Transfer({ navigation }: RouteProps<'Transfer'>): ReactElement {
  const { id: shopId } = useOwnShop();
  const download = useCallMutation('exportSheet', {
    refreshes: [],
    onDone: ({ bytes }, { subject }) =>
      saveFile(`${subject}.csv`, 'text/csv', bytes).catch(() =>
        toast.error(t`The file could not be saved`),
      ),
  });
  const names = {
    customers: t`Customers`,
    appointments: t`Appointments`,
    points: t`Points`,
  };
  return (
    <Page title={t`Import and export`}>
      <Section title={t`Bring in`}>
        <RowCard>
          <MenuRow
            icon={Users}
            label={t`Import customers`}
            hint={t`From a spreadsheet, contacts or pasted text`}
            onPress={() =>
              navigation.navigate('Import', { subject: 'customers' })
            }
          />
          <MenuRow
            icon={CalendarDays}
            label={t`Import bookings`}
            hint={t`From a calendar file or a spreadsheet`}
            onPress={() =>
              navigation.navigate('Import', { subject: 'appointments' })
            }
          />
        </RowCard>
      </Section>
      <Section title={t`Take out, as CSV`}>
        <RowCard>
          {EXPORT_SUBJECTS.map((subject) => (
            <MenuRow
              key={subject}
              icon={Download}
              label={names[subject]}
              disabled={download.busy}
              onPress={() => download.run({ shopId, subject })}
            />
          ))}
        </RowCard>
      </Section>
    </Page>
  );
}
