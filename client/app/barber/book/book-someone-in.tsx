import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Service } from '@barbershop/core/contract/services';
import Scissors from 'lucide-react-native/icons/scissors';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Callout } from '@/components/callout';
import { Chip } from '@/components/chip';
import { useDiscardGuard } from '@/components/discard-guard';
import { EmptyState } from '@/components/empty-state';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Row, Section } from '@/components/stack';
import { useBarberTime } from '@/hooks/barber-time';
import {
  useAppNavigation,
  useOpenTab,
  type RouteProps,
  type StackRoutes,
} from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import {
  dateOf,
  formatDayAndTime,
  formatDuration,
  formatMoney,
} from '@/services/format';
import { toast } from '@/services/toast';
import { BookBar } from './book-bar';
import { schemaFor, type Who } from './booking-form';
import { TimeChooser } from './time-chooser';
import { WhoSection } from './who-section';

const TITLE = 'New appointment';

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
  const [wantedId, setWantedId] = useState(asked.serviceId);
  const service = services.find(({ id }) => id === wantedId) ?? usual;
  const fit = { shopId, serviceId: service.id };
  const time = useBarberTime(asked);
  const search = useRef<TextInput>(null);
  const form = useCheckedForm(schemaFor(who), { note: '' });
  const markSaved = useDiscardGuard(
    who === 'guest' || Boolean(form.formState.dirtyFields.note),
  );

  function leaveFor({ customerName, startAt }: Appointment): void {
    toast.success(`Booked ${customerName}`, {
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
  const book = useWrite('requestAppointment', {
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
          serviceId: service.id,
          startAt,
        });
    })();
  }

  return (
    <Page
      title={TITLE}
      footer={
        <BookBar
          {...{ fit, time }}
          durationMin={service.durationMin}
          price={formatMoney(service.priceCents, currency)}
          label="Book"
          write={book}
          onPress={send}
        />
      }
    >
      <WhoSection
        {...{ who, form }}
        missed={missedWho}
        searchRef={search}
        onChange={setWho}
      />
      <Section title="Service">
        {wantedId && wantedId !== service.id && (
          <Callout
            tone="warning"
            message="That service is no longer offered. Check the one chosen here."
          />
        )}
        <Row wrap gap="sm" role="radiogroup" aria-label="Service">
          {services.map(({ id, name, durationMin }) => (
            <Chip
              key={id}
              label={`${name} · ${formatDuration(durationMin)}`}
              selected={id === service.id}
              onPress={() => setWantedId(id)}
            />
          ))}
        </Row>
      </Section>
      <TimeChooser fit={fit} time={time} />
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="The customer sees it too."
        icon={StickyNote}
        multiline
      />
    </Page>
  );
}

export function BookSomeoneIn({
  route,
  navigation,
}: RouteProps<'BookSomeoneIn'>): ReactElement {
  const query = useCall('listServices', { shopId: useOwnShop().id });
  const services = query.data?.items.filter(({ active }) => active) ?? [];
  const [usual] = services;
  if (usual)
    return <BookingForm asked={route.params ?? {}} {...{ services, usual }} />;
  return (
    <Page title={TITLE}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Scissors}
            title="No service to book"
            hint="Add a service, or switch one back on."
            action={{
              label: 'Open services',
              onPress: () => navigation.navigate('Services'),
            }}
          />
        )}
      </QueryState>
    </Page>
  );
}
