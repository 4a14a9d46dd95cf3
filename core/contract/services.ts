import * as z from 'zod';
import { LIMITS } from '../limits';
import { listOf, type Call } from './call';
import { name, toggle, uuid, wholeNumber } from './fields';
import { inShop } from './shops';

export const serviceDetails = z.object({
  name,
  durationMin: wholeNumber(
    'Duration',
    LIMITS.durationMin.min,
    LIMITS.durationMin.max,
  ),
  priceCents: wholeNumber('Price', 0, LIMITS.priceCents),
  points: wholeNumber('Points', 0, LIMITS.points),
});

export const service = z.object({
  id: uuid,
  shopId: uuid,
  name: z.string(),
  durationMin: z.number(),
  priceCents: z.number(),
  points: z.number(),
  active: z.boolean(),
});
export type Service = z.infer<typeof service>;

export const serviceCalls = {
  listServices: {
    method: 'GET',
    path: '/shops/:shopId/services',
    access: 'member',
    summary: 'List active services, and to their barber the inactive ones too',
    input: inShop,
    output: listOf(service),
  },
  offerService: {
    method: 'POST',
    path: '/shops/:shopId/services',
    access: 'owner',
    summary: 'Add a service',
    input: inShop.extend({
      ...serviceDetails.shape,
      active: toggle.optional(),
      id: uuid.optional(),
    }),
    output: service,
  },
  editService: {
    method: 'PATCH',
    path: '/services/:serviceId',
    access: 'barber',
    summary: 'Change a service; existing appointments keep their terms',
    input: serviceDetails
      .extend({ active: toggle })
      .partial()
      .extend({ serviceId: uuid }),
    output: service,
  },
  withdrawService: {
    method: 'DELETE',
    path: '/services/:serviceId',
    access: 'barber',
    summary: 'Delete a service, or deactivate it if it has appointments',
    input: z.object({ serviceId: uuid }),
    output: service.extend({ deleted: z.boolean() }),
  },
} satisfies Record<string, Call>;
