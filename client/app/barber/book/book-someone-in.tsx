import { totalsOf } from '@barbershop/core/book/terms';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Service } from '@barbershop/core/contract/services';
import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { priceReadAs, typedLength } from '@/components/shops/price-field';
import { ServiceChips } from '@/components/shops/service-chips';
import { priceWords } from '@/components/shops/service-filter';
import { BarberRow, barbersFor } from '@/components/team/barber-row';
import { BelowFold } from '@/components/ui/after-paint';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { BOOKING_NOTE_FIELD } from '@/components/ui/common-fields';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { EmptyState } from '@/components/ui/empty-state';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/stack';
import { useBarberTime } from '@/hooks/barber-time';
import {
  type RouteProps,
  type StackRoutes,
  useAppNavigation,
  useOpenTab,
} from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { idsOf, servicesWithIds } from '@/hooks/service-choice';
import { useTeam } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { dateOf, formatDayAndTime } from '@/services/format';
import { toast } from '@/services/toast';
import { BookBar } from './book-bar';
import { schemaFor, type Who } from './booking-form';
import { OwnTermsFields } from './own-terms';
import { TimeChooser } from './time-chooser';
import { WhoSection } from './who-section';

interface Props {
  asked: NonNullable<StackRoutes['BookSomeoneIn']>;
  services: Service[];
  /** Chosen until the barber chooses another. */
  usual: Service;
}

function BookingForm({ asked, services, usual }: Props): ReactElement {
  const { id: shopId, currency } = useOwnShop();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { customerId } = asked;
  const [who, setWho] = useState<Who>(customerId ? { customerId } : null);
  const [missedWho, setMissedWho] = useState(false);
  const [wantedIds, setWantedIds] = useState(
    asked.serviceIds?.split(',') ?? [],
  );
  const stillOffered = servicesWithIds(services, wantedIds);
  const chosen = stillOffered.length > 0 ? stillOffered : [usual];
  const serviceIds = idsOf(chosen);
  const barbers = barbersFor(useTeam(shopId).barbers, serviceIds);
  const [wantedBarber, setWantedBarber] = useState(asked.staffId);
  const staffId = barbers.find(({ id }) => id === wantedBarber)?.id;
  const [showsTerms, setShowsTerms] = useState(false);
  const time = useBarberTime(asked);
  const search = useRef<TextInput>(null);
  const form = useCheckedForm(schemaFor(who, currency), {
    note: '',
    durationMin: '',
    priceCents: '',
  });
  const [length, price] = useWatch({
    control: form.control,
    name: ['durationMin', 'priceCents'],
  });
  const totals = totalsOf(chosen);
  const durationMin = typedLength.safeParse(length).data;
  const fit = { shopId, serviceIds: serviceIds.join(), staffId, durationMin };
  const markSaved = useDiscardGuard(
    who === 'guest' || Boolean(form.formState.dirtyFields.note),
  );

  function leaveFor({ customerName, startAt }: Appointment): void {
    toast.success(t`Booked ${customerName}`, {
      body: formatDayAndTime(startAt),
    });
    markSaved();
    const date = dateOf(startAt);
    if (customerId) navigation.goBack();
    else
      openTab('Agenda', {
        date: date === dateOf(new Date()) ? undefined : date,
      });
  }
  const book = useCallMutation('requestAppointment', {
    form,
    onRefused: time.release,
    onDone: leaveFor,
  });

  function send(): Promise<void> | void {
    const startAt = time.demand();
    setMissedWho(!who);
    if (!who) return search.current?.focus();
    return form.handleSubmit(async (typed) => {
      if (startAt)
        await book.run({
          ...typed,
          ...(who !== 'guest' && who),
          serviceIds,
          staffId,
          startAt,
        });
    })();
  }

  return (
    <Page
      title={t`New appointment`}
      footer={
        <BookBar
          {...{ fit, time }}
          durationMin={durationMin ?? totals.durationMin}
          price={priceReadAs(price, currency) ?? priceWords(chosen, currency)}
          onShorten={(minutes) => {
            setShowsTerms(true);
            form.setValue('durationMin', String(minutes));
          }}
          label={t`Book`}
          write={book}
          onPress={send}
        />
      }
    >
      <WhoSection
        title={t`Customer`}
        {...{ who, form }}
        missed={missedWho}
        searchRef={search}
        onChange={setWho}
      />
      <Section title={t`Service`}>
        {stillOffered.length < wantedIds.length && (
          <Callout
            tone="warning"
            message={t`That service is no longer offered. Check the one chosen here.`}
          />
        )}
        <ServiceChips
          services={services}
          value={serviceIds}
          onChange={setWantedIds}
        >
          {!showsTerms && (
            <Button
              compact
              variant="plain"
              icon={Pencil}
              label={t`Length or price`}
              onPress={() => setShowsTerms(true)}
            />
          )}
        </ServiceChips>
        {showsTerms && <OwnTermsFields control={form.control} usual={totals} />}
      </Section>
      <BarberRow barbers={barbers} value={staffId} onChange={setWantedBarber} />
      {wantedBarber && !staffId && barbers.length > 0 && (
        <Callout
          tone="warning"
          message={t`That barber does not do these services, so it goes to one who does.`}
        />
      )}
      <TimeChooser fit={fit} time={time} />
      <BelowFold>
        <FormField
          control={form.control}
          name="note"
          {...BOOKING_NOTE_FIELD}
          multiline
        />
      </BelowFold>
    </Page>
  );
}

export function BookSomeoneIn({
  route,
  navigation,
}: RouteProps<'BookSomeoneIn'>): ReactElement {
  const { id: shopId, isOwner } = useOwnShop();
  const query = useCall('listServices', { shopId });
  const services = query.data?.items.filter(({ active }) => active) ?? [];
  const barber = useTeam(shopId).barbers.find(
    ({ id }) => id === route.params?.staffId,
  );
  const usual =
    services.find(({ id }) => barber?.serviceIds?.includes(id)) ?? services[0];
  if (usual)
    return <BookingForm asked={route.params ?? {}} {...{ services, usual }} />;
  return (
    <Page title={t`New appointment`}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Scissors}
            title={t`No service to book`}
            hint={t`Add a service, or switch one back on.`}
            action={
              isOwner
                ? {
                    label: t`Open services`,
                    onPress: () => navigation.navigate('Services'),
                  }
                : undefined
            }
          />
        )}
      </QueryState>
    </Page>
  );
}
