import type { InputOf } from '@barbershop/core/contract';
import {
  CUSTOMER_COLUMNS,
  type ImportReport,
  VISIT_COLUMNS,
} from '@barbershop/core/contract/transfers';
import { t } from '@lingui/core/macro';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { BarberRow } from '@/components/team/barber-row';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { ListSheet } from '@/components/ui/list-sheet';
import { Page } from '@/components/ui/page';
import { Spinner } from '@/components/ui/query-state';
import { MenuRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { WriteButton, WriteProblem } from '@/components/ui/write-button';
import { type RouteProps, useOpenTab } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useTeam } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { counted } from '@/services/format/counts';
import { toast } from '@/services/toast';
import { ColumnMatches, ImportFindings } from './import-preview';
import { ImportSources } from './import-sources';

type Wanted = InputOf<'importAppointments'>;

/** What the rows of a file of bookings may leave unsaid. */
function BookingDefaults({
  wanted,
  onChange,
}: {
  wanted: Wanted;
  onChange: (change: Partial<Wanted>) => void;
}): ReactElement {
  const { shopId, serviceId, staffId } = wanted;
  const services =
    useCall('listServices', { shopId }).data?.items.filter(
      ({ active }) => active,
    ) ?? [];
  const [choosing, setChoosing] = useState(false);
  return (
    <Section title={t`Where a row names none`}>
      <RowCard>
        <MenuRow
          icon={Scissors}
          label={t`Service`}
          hint={services.find(({ id }) => id === serviceId)?.name}
          onPress={() => setChoosing(true)}
        />
      </RowCard>
      <BarberRow
        barbers={useTeam(shopId).barbers}
        value={staffId}
        onChange={(chosen) => onChange({ staffId: chosen })}
      />
      {choosing && (
        <ListSheet
          title={t`Service`}
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={serviceId ?? null}
          onChoose={(chosen) => onChange({ serviceId: chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}

export function ImportPage({ route }: RouteProps<'Import'>): ReactElement {
  const ofCustomers = route.params.subject !== 'appointments';
  const call = ofCustomers ? 'importCustomers' : 'importAppointments';
  const { id: shopId } = useOwnShop();
  const openTab = useOpenTab();
  const serviceId = useCall(
    'listServices',
    ofCustomers ? null : { shopId },
  ).data?.items.find(({ active }) => active)?.id;
  const [wanted, setWanted] = useState<Wanted | null>(null);
  const [answer, setAnswer] = useState<{ to: object; report: ImportReport }>();
  const [asksOrder, setAsksOrder] = useState(false);
  const report = answer?.to === wanted ? answer.report : null;
  const countOf = ofCustomers ? counted.customers : counted.appointments;

  const preview = useCallMutation(call, {
    inline: true,
    refreshes: [],
    onDone: (found, to) => setAnswer({ to, report: found }),
    onRefused: ({ code }) => {
      if (code === 'date_order_needed') setAsksOrder(true);
      return code === 'date_order_needed';
    },
  });
  const save = useCallMutation(call, {
    inline: true,
    onDone: ({ added }) => {
      toast.success(t`Imported ${countOf(added)}`);
      openTab(ofCustomers ? 'Customers' : 'Agenda');
    },
  });

  function look(next: Wanted): void {
    setWanted(next);
    void preview.run(next);
  }

  const change = (more: Partial<Wanted>): void => {
    if (wanted) look({ ...wanted, ...more });
  };
  const isRead = wanted !== null && (answer !== undefined || asksOrder);

  return (
    <Page
      title={ofCustomers ? t`Import customers` : t`Import bookings`}
      subtitle={isRead ? wanted.fileName : undefined}
      footer={
        wanted &&
        report && (
          <WriteButton
            write={save}
            label={
              report.added > 0 ? t`Import ${countOf(report.added)}` : t`Import`
            }
            disabled={report.added + report.matched === 0}
            onPress={() => save.run({ ...wanted, dryRun: false })}
          />
        )
      }
    >
      <WriteProblem write={preview} />
      {!isRead && (
        <ImportSources
          ofCustomers={ofCustomers}
          onChoose={(upload) =>
            look({ ...upload, shopId, serviceId, dryRun: true })
          }
        />
      )}
      {asksOrder && (
        <ChoiceChips
          label={t`How are the dates written?`}
          options={['day-first', 'month-first'] as const}
          value={wanted?.dateOrder}
          nameOf={(order) =>
            order === 'day-first' ? t`Day first: 31/12` : t`Month first: 12/31`
          }
          onChange={(dateOrder) => change({ dateOrder })}
        />
      )}
      {preview.busy && <Spinner />}
      {report && <ImportFindings {...report} />}
      {isRead && (
        <>
          <ColumnMatches
            columns={answer?.report.columns ?? []}
            meanings={ofCustomers ? CUSTOMER_COLUMNS : VISIT_COLUMNS}
            onChange={(columns) => change({ columns })}
          />
          {!ofCustomers && (
            <BookingDefaults wanted={wanted} onChange={change} />
          )}
          <Button
            compact
            variant="plain"
            label={t`Start over`}
            onPress={() => {
              setWanted(null);
              setAnswer(undefined);
              setAsksOrder(false);
              preview.clearProblem();
            }}
          />
        </>
      )}
    </Page>
  );
}
