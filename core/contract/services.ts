import * as z from 'zod';
import { phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { type Call, listOf, nothing } from './call';
import { line, name, paragraph, toggle, uuid, wholeNumber } from './fields';
import { inShop } from './shops';

const CATEGORY_CHARS = 40;
const DESCRIPTION_CHARS = 200;

export const serviceDetails = z.object({
  name,
  durationMin: wholeNumber(
    phrase('Duration'),
    LIMITS.durationMin.min,
    LIMITS.durationMin.max,
  ),
  priceCents: wholeNumber(phrase('Price'), 0, LIMITS.priceCents),
  points: wholeNumber(phrase('Points'), 0, LIMITS.points),
  priceFrom: toggle.optional(),
  category: line(phrase('Category'), CATEGORY_CHARS)
    .nullable()
    .transform((text) => text || null)
    .optional(),
  description: paragraph(phrase('Description'), DESCRIPTION_CHARS).optional(),
});

export const service = z.object({
  id: uuid,
  shopId: uuid,
  name: z.string(),
  category: z.string().nullable(),
  description: z.string().nullable(),
  durationMin: z.number(),
  priceCents: z.number(),
  priceFrom: z.boolean().describe('The price is the least that it costs'),
  points: z.number(),
  active: z.boolean(),
});
export type Service = z.infer<typeof service>;

export const serviceCalls = {
  listServices: {
    method: 'GET',
    path: '/shops/:shopId/services',
    access: 'anyone',
    guests: true,
    summary:
      'List active services in order, and to the team the inactive ones too',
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
    access: 'owner',
    summary: 'Change a service; existing appointments keep their terms',
    input: serviceDetails
      .extend({ active: toggle })
      .partial()
      .extend({ serviceId: uuid }),
    output: service,
  },
  placeService: {
    method: 'PUT',
    path: '/services/:serviceId/place',
    access: 'owner',
    summary: 'Put a service before another, or last',
    input: z.object({ serviceId: uuid, beforeServiceId: uuid.nullable() }),
    output: nothing,
  },
  withdrawService: {
    method: 'DELETE',
    path: '/services/:serviceId',
    access: 'owner',
    summary: 'Delete a service, or deactivate it if it has appointments',
    input: z.object({ serviceId: uuid, id: uuid.optional() }),
    output: service.extend({ deleted: z.boolean() }),
  },
} satisfies Record<string, Call>;
