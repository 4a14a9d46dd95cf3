import type { Service } from '@barbershop/core/contract/services';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { conflict, notFound } from '@barbershop/core/refusal';
import type { Db } from '../models/database';
import { wholeList } from '../models/paging';
import { once } from '../models/receipts';
import {
  changeService,
  deleteUnusedService,
  insertService,
  listServices,
  orderServices,
  readService,
} from '../models/shops/services';
import { assertOpenTo } from '../models/shops/shops';
import { takeTurn } from '../operations/turn';
import type { Context, Routes, TeamMember } from './route';

function withService<Result>(
  context: Context<TeamMember>,
  serviceId: string,
  work: (tx: Db, service: Service) => Promise<Result>,
): Promise<Result> {
  const { shopId } = context.caller;
  return takeTurn(context, shopId, async ({ tx }) =>
    work(tx, await readService(tx, shopId, serviceId)),
  );
}

export const serviceRoutes = {
  async listServices({ shopId }, { db, caller }) {
    await assertOpenTo(db, caller?.id ?? null, shopId);
    const services = await listServices(db, shopId);
    return wholeList(
      services.filter(({ active }) => active || caller?.shopId === shopId),
    );
  },

  offerService: (input, context) =>
    takeTurn(context, input.shopId, async ({ tx }) => {
      const { id } = await once(tx, context, input, async () => {
        if (
          (await listServices(tx, input.shopId)).length >=
          LIMITS.servicesPerShop
        )
          throw conflict(
            'too_many_services',
            phrase('A shop can have at most {most} services', {
              most: LIMITS.servicesPerShop,
            }),
          );
        return insertService(tx, { ...input, id: undefined });
      });
      return readService(tx, input.shopId, id);
    }),

  editService: ({ serviceId, ...changes }, context) =>
    withService(context, serviceId, (tx) =>
      changeService(tx, serviceId, changes),
    ),

  placeService: ({ serviceId, beforeServiceId }, context) =>
    withService(context, serviceId, async (tx, { shopId }) => {
      const others = (await listServices(tx, shopId))
        .map(({ id }) => id)
        .filter((id) => id !== serviceId);
      const place = beforeServiceId
        ? others.indexOf(beforeServiceId)
        : others.length;
      if (place < 0) throw notFound('Service');
      await orderServices(tx, shopId, others.toSpliced(place, 0, serviceId));
    }),

  withdrawService: (input, context) =>
    takeTurn(context, context.caller.shopId, ({ tx, shop }) =>
      once(tx, context, input, async () => {
        const { id } = await readService(tx, shop.id, input.serviceId);
        const service = await changeService(tx, id, { active: false });
        return { ...service, deleted: await deleteUnusedService(tx, service) };
      }),
    ),
} satisfies Partial<Routes>;
