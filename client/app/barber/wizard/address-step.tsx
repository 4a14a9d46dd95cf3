import type { Shop } from '@barbershop/core/contract/shops';
import { useState, type ReactElement } from 'react';
import {
  AddressPicker,
  checkAddress,
  NO_ADDRESS,
} from '@/components/address-picker';
import { allWrites } from '@/hooks/all-writes';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
import { useSurroundings } from '@/hooks/places';
import { useWrite } from '@/hooks/use-write';
import type { StepProps } from './draft';
import { StepPage } from './step-page';

/** Opens the shop, with the name and photo of the steps before. */
export function AddressStep({ draft, keep }: StepProps): ReactElement {
  const shop = useOwnShopIfOpen();
  const { name = '', photo, address = NO_ADDRESS } = draft;
  const [tried, setTried] = useState(false);
  const { details, errors } = checkAddress(address);
  const region = useSurroundings(address.pin);

  const moveOn = (): void => keep({ photo: null, step: 'services' });
  const upload = useWrite('setShopPhoto', { inline: true, onDone: moveOn });
  const addPhoto = ({ id }: Shop): unknown =>
    photo ? upload.run({ shopId: id, ...photo }) : moveOn();
  const open = useWrite('openShop', {
    inline: true,
    onDone: addPhoto,
    // An earlier try opened it after all, and its answer was lost.
    onRefused: ({ code }) => {
      if (code === 'shop_exists') void findShop.run({});
      return code === 'shop_exists';
    },
  });
  const findShop = useWrite('listMyShops', {
    inline: true,
    onDone: ({ items: [found] }) => found && amend(found),
  });
  const edit = useWrite('editShop', { inline: true, onDone: addPhoto });
  const writes = [open, findShop, edit, upload];
  const saving = allWrites(...writes);

  /** The server derives zone and currency only once, so a moved pin brings its own. */
  function amend({ id }: Shop): Promise<boolean> {
    const { timeZone, currency } = region.data ?? {};
    return edit.run({ shopId: id, name, ...details, timeZone, currency });
  }

  function submit(): void {
    setTried(true);
    writes.forEach((write) => write.clearProblem());
    if (details) void (shop ? amend(shop) : open.run({ name, ...details }));
  }

  return (
    <StepPage
      step="address"
      keep={keep}
      question="Where can customers find you?"
      hint="This puts you on the map for people nearby, and sets your time zone and currency."
      write={{ ...saving, busy: saving.busy || region.isFetching }}
      onNext={submit}
    >
      <AddressPicker
        value={address}
        errors={tried ? errors : undefined}
        onChange={(changed) => keep({ address: changed })}
      />
    </StepPage>
  );
}
