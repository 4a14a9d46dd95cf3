import type { OutputOf } from '@barbershop/core/contract';
import { notFound, Refusal } from '@barbershop/core/refusal';
import { hasSession } from '../models/accounts/credentials';
import { deadLink } from '../models/accounts/mailed-codes';
import {
  type Caller,
  findCaller,
  issuePrivateLink,
} from '../models/accounts/sessions';
import { readAppointment } from '../models/book/appointment-views';
import { insertGuest, isLivingGuest } from '../models/customers/guests';
import type { Db } from '../models/database';
import { hasReceipt, once } from '../models/receipts';
import { lockShop } from '../models/shops/lock';
import { assertOpenTo, readShop } from '../models/shops/shops';
import { bookVisit } from '../operations/book/booking';
import { joinAccount } from '../operations/customers/guests';
import {
  acceptInvite,
  lookUpInvite,
  stateOfInvite,
  unknownInvite,
} from '../operations/customers/invites';
import { takeTurn } from '../operations/turn';
import type { Routes } from './route';

export const visitorRoutes = {
  async bookAsVisitor(input, context) {
    const { backend, db, address, language } = context;
    const { shopId, fullName, phone, email, inviteCode, ...booking } = input;
    const invite = inviteCode ? await lookUpInvite(context, inviteCode) : null;
    if (
      invite &&
      (invite.shopId !== shopId || invite.guestId || invite.staffId)
    )
      throw unknownInvite();

    const book = (): Promise<OutputOf<'bookAsVisitor'>> =>
      takeTurn(context, shopId, async (turn) => {
        const { tx, now } = turn;
        const { id, customerId } = await once(tx, context, input, async () => {
          await (invite
            ? stateOfInvite(tx, invite.code, undefined, now)
            : assertOpenTo(tx, null, shopId));
          const customerId = await insertGuest(
            tx,
            shopId,
            { fullName, phone, email, language, visitor: 'new' },
            now,
          );
          if (invite) await acceptInvite(turn, invite, customerId);
          return {
            id: (await bookVisit(turn, customerId, booking)).id,
            customerId,
          };
        });
        // Read as the guest, so that a retry after a merge or an erasure shows nothing.
        const appointment = await readAppointment(
          tx,
          { id: customerId, shopId: null },
          id,
        );
        if (
          appointment.customerGone ||
          (isRetry && !(await hasSession(tx, customerId)))
        )
          throw notFound('Appointment');
        return {
          appointment,
          ...(await issuePrivateLink(
            tx,
            backend.settings.publicUrl,
            { shopId, customerId },
            null,
            now,
          )),
        };
      });
    const isRetry = await hasReceipt(db, context, input);
    return isRetry
      ? book()
      : backend.limits.visitorBookingsByAddress.spendOn(
          `${shopId} ${address}`,
          book,
        );
  },

  async adoptGuest(input, context) {
    const { db, transaction, caller, now } = context;
    const guest = await findGuest(db, input.token, now);
    const { shopId } = await transaction((tx) =>
      once(tx, context, input, async () => {
        if (!guest?.guestOf) throw deadLink();
        const shop = await lockShop(tx, guest.guestOf);
        if (!(await isLivingGuest(tx, guest.id))) throw deadLink();
        await joinAccount(
          { tx, shop, role: 'customer', now },
          guest.id,
          caller.id,
        );
        return { shopId: shop.id };
      }),
    );
    return readShop(db, context, shopId);
  },
} satisfies Partial<Routes>;

/** An erased guest's link is as dead as any other; the 401 would be taken for the caller's own. */
function findGuest(db: Db, token: string, now: Date): Promise<Caller | null> {
  return findCaller(db, token, now).catch((error: unknown) =>
    error instanceof Refusal ? null : Promise.reject(error),
  );
}
