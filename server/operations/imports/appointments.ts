import { holding, narrowedTo } from '@barbershop/core/book/chairs';
import { freeChairs, unavailable } from '@barbershop/core/book/claims';
import { serviceIdsOf, type Terms, termsOf } from '@barbershop/core/book/terms';
import type { CleanInputOf } from '@barbershop/core/contract';
import { appointmentNote } from '@barbershop/core/contract/appointments';
import type { Service } from '@barbershop/core/contract/services';
import { SERVICES_PER_VISIT } from '@barbershop/core/contract/slots';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { notFound, Refusal } from '@barbershop/core/refusal';
import { lasting } from '@barbershop/core/spans';
import { wordShopTime } from '@barbershop/core/zone';
import { v5 as uuidOfName } from 'uuid';
import { listAll } from '../../models/book/appointment-views';
import {
  findExistingIds,
  type FreshRow,
  insertAppointments,
} from '../../models/book/appointments';
import { comingWindow } from '../../models/book/schedules';
import { insertGuests } from '../../models/customers/guests';
import { listServices } from '../../models/shops/services';
import { listStaff } from '../../models/team/staff';
import type { Problem } from '../../services/files/table';
import type { Visit } from '../../services/files/visits';
import { freshRow } from '../book/seating';
import { scheduleIn, type Turn } from '../turn';
import { likenessOf, openRoster, type Tally } from './roster';

type Choices = Pick<
  CleanInputOf<'importAppointments'>,
  'serviceId' | 'staffId' | 'dryRun'
>;

/** One name, or several with a + between them, as our own export has them. */
function servicesNamed(typed: string, services: Service[]): Service[] | null {
  const named = (name: string): Service[] =>
    services
      .filter((service) => likenessOf(service.name) === likenessOf(name))
      .slice(0, 1);
  const parts = named(typed).length > 0 ? [typed] : typed.split('+');
  const found = parts.flatMap(named);
  return found.length === parts.length && found.length <= SERVICES_PER_VISIT
    ? found
    : null;
}

/** Books a file's future visits, and sends nothing to anyone. */
export async function importAppointments(
  turn: Turn,
  all: Visit[],
  { serviceId, staffId, dryRun }: Choices,
): Promise<Tally> {
  const { tx, shop, now } = turn;
  const services = (await listServices(tx, shop.id)).filter(
    ({ active }) => active,
  );
  const fallback = services.filter(({ id }) => id === serviceId);
  if (serviceId && fallback.length === 0) throw notFound('Service');
  const team = (await listStaff(tx, shop.id)).filter(({ active }) => active);
  if (staffId && !team.some(({ id }) => id === staffId))
    throw notFound('Barber');
  // The id comes from the name and the time, so a visit that was since moved or cancelled is still known.
  const visits = all
    .filter(({ start }) => start >= now.getTime())
    .map((visit) => ({
      ...visit,
      id: uuidOfName(
        [
          shop.id,
          likenessOf(visit.person.fullName),
          visit.start,
          visit.barber,
        ].join(),
        uuidOfName.URL,
      ),
    }));
  const imported = await findExistingIds(
    tx,
    visits.map(({ id }) => id),
  );
  const booked = new Set(
    (await listAll(tx, { shopId: shop.id }, now)).map(
      ({ customerId, startAt }) => customerId + Date.parse(startAt),
    ),
  );
  const roster = await openRoster(
    turn,
    visits.map(({ person }) => person),
  );
  let schedule = await scheduleIn(turn, comingWindow(now));

  function seat(visit: Visit): Terms & { staffId: string } {
    const chosen =
      (visit.service && servicesNamed(visit.service, services)) || fallback;
    if (chosen.length === 0)
      throw unavailable(
        phrase('No service of yours is named. Choose one for such rows'),
      );
    const terms = termsOf(
      chosen.map(({ id, name, durationMin, priceCents, points }) => ({
        serviceId: id,
        name,
        durationMin,
        priceCents,
        points,
      })),
      visit,
    );
    if (terms.durationMin < LIMITS.durationMin.min)
      throw unavailable(
        phrase('A visit lasts at least {minutes} minutes', {
          minutes: LIMITS.durationMin.min,
        }),
      );
    const barber =
      team.find(
        ({ name }) => likenessOf(name) === likenessOf(visit.barber ?? ''),
      )?.id ?? staffId;
    if (visit.barber && !barber && team.length > 1)
      throw unavailable(
        phrase('Nobody on the team is called {name}', { name: visit.barber }),
      );
    const span = lasting(visit.start, terms.durationMin);
    const [chair] = freeChairs(
      narrowedTo(schedule, barber ? [] : serviceIdsOf(terms), barber),
      span,
      'barber',
      now,
    );
    schedule = holding(schedule, chair.id, span);
    return { ...terms, staffId: chair.id };
  }

  const rows: FreshRow[] = [];
  const problems: Problem[] = [];
  for (const visit of visits) {
    const { id, row, person, start, service } = visit;
    const found = roster.find(person, { byNameAlone: true });
    if (imported.has(id) || booked.has(`${found}${start}`)) continue;
    try {
      const fresh = freshRow(
        turn,
        { ...seat(visit), customerId: found ?? roster.add(person) },
        start,
      );
      const note =
        service && !servicesNamed(service, services)
          ? appointmentNote.safeParse(service).data
          : null;
      rows.push({ ...fresh, id, note: note ?? null });
      imported.add(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const why =
        error.code === 'slot_taken'
          ? phrase('Another appointment has this time')
          : () => error.reword().message;
      problems.push({
        row,
        message: phrase('{name}, {time}: {why}', {
          name: person.fullName,
          time: () => wordShopTime(shop.timeZone, start, shop.country),
          why,
        }),
      });
    }
  }
  if (!dryRun) {
    await insertGuests(tx, shop.id, roster.added, now);
    await insertAppointments(tx, rows);
  }
  return {
    added: rows.length,
    matched: visits.length - rows.length - problems.length,
    problems,
  };
}
