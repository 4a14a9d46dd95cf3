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
  lockShopOfService,
  readService,
} from '../models/services';
import { assertOpenTo, lockShop } from '../models/shops';
import type { Member, Routes } from './route';

async function lockOwnService(
  tx: Db,
  caller: Member,
  serviceId: string,
): Promise<void> {
  const shop = await lockShopOfService(tx, serviceId, caller.id);
  if (shop.id !== caller.shopId) throw notFound('Service');
}

export const serviceRoutes = {
  async listServices({ shopId }, { db, caller }) {
    await assertOpenTo(db, caller.id, shopId);
    const services = await listServices(db, shopId);
    return wholeList(
      services.filter(({ active }) => active || caller.shopId === shopId),
    );
  },

  offerService: (input, context) =>
    context.transaction(async (tx) => {
      await lockShop(tx, input.shopId);
      const { id } = await once(tx, context, input, async () => {
        if (
          (await listServices(tx, input.shopId)).length >=
          LIMITS.servicesPerShop
        ) {
          throw conflict(
            'too_many_services',
            `A shop can have at most ${LIMITS.servicesPerShop} services`,
          );
        }
        return insertService(tx, { ...input, id: undefined });
      });
      return readService(tx, id);
    }),

  editService: ({ serviceId, ...changes }, { transaction, caller }) =>
    transaction(async (tx) => {
      await lockOwnService(tx, caller, serviceId);
      return changeService(tx, serviceId, changes);
    }),

  withdrawService: ({ serviceId }, { transaction, caller }) =>
    transaction(async (tx) => {
      await lockOwnService(tx, caller, serviceId);
      const service = await changeService(tx, serviceId, { active: false });
      return { ...service, deleted: await deleteUnusedService(tx, serviceId) };
    }),
} satisfies Partial<Routes>;
