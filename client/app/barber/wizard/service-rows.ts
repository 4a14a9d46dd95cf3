import type { Service } from '@barbershop/core/contract/services';
import { t } from '@lingui/core/macro';
import * as z from 'zod';
import {
  NEW_SERVICE,
  serviceForm,
  type ServiceTerms,
  type TypedTerms,
  typedTerms,
} from '../services/service-form';

export interface ServiceRow extends TypedTerms {
  ticked: boolean;
  /** Named by the barber, and not one of the presets. */
  own: boolean;
}

export type TypedRows = { services: ServiceRow[] };
export type ChosenServices = { services: ServiceTerms[] };

/** Minutes by name. Prices differ too much between places to suggest one. */
const presets = (): [string, number][] => [
  [t`Haircut`, 30],
  [t`Beard trim`, 15],
  [t`Haircut and beard`, 45],
  [t`Skin fade`, 45],
  [t`Hot towel shave`, 30],
  [t`Child’s cut`, 20],
];

export const OWN_ROW: ServiceRow = { ...NEW_SERVICE, ticked: true, own: true };

/** The presets, with what the shop already offers ticked among them. */
export function startingRows(
  offered: Service[],
  currency: string,
): ServiceRow[] {
  const rows = new Map<string, ServiceRow>();
  for (const [name, minutes] of presets()) {
    const terms = { ...NEW_SERVICE, name, durationMin: String(minutes) };
    rows.set(name, { ...terms, ticked: false, own: false });
  }
  for (const service of offered) {
    const own = !rows.has(service.name);
    const terms = typedTerms(service, currency);
    rows.set(service.name, { ...terms, ticked: true, own });
  }
  return [...rows.values()];
}

/** Checks the ticked rows only, and gives their terms. */
export function rowsForm(
  currency: string,
): z.ZodType<ChosenServices, TypedRows> {
  const oneService = serviceForm(currency);
  return z.custom<TypedRows>().transform(({ services: rows }, context) => {
    const services: ServiceTerms[] = [];
    rows.forEach((row, index) => {
      if (!row.ticked) return;
      const refuse = (field: PropertyKey[], message: string): void =>
        context.addIssue({
          code: 'custom',
          path: ['services', index, ...field],
          message,
        });
      const { data, error } = oneService.safeParse(row);
      error?.issues.forEach(({ path, message }) => refuse(path, message));
      if (services.some(({ name }) => name === data?.name))
        refuse(['name'], t`This service is already on the list`);
      else if (data) services.push(data);
    });
    return { services };
  });
}
