import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { AddressPicker } from '@/components/places/address-picker';
import { RegionRows } from '@/components/places/region-rows';
import { checkAddress, NO_ADDRESS } from '@/components/places/shop-address';
import { allWrites } from '@/hooks/all-writes';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
import { useSurroundings } from '@/hooks/places';
import { useCallMutation } from '@/hooks/use-call-mutation';
import type { StepProps } from './draft';
import { StepPage } from './step-page';

/** Opens the shop, with the name and photo of the steps before. */
export function AddressStep({ draft, keep }: StepProps): ReactElement {
  const shop = useOwnShopIfOpen();
  const { name = '', photo, phone, address = NO_ADDRESS } = draft;
  const [tried, setTried] = useState(false);
  const { details, errors } = checkAddress(address);
  const around = useSurroundings(address.pin, address.country);
  const { country, timeZone, currency } = { ...around.data, ...draft.region };
  const whole = {
    name,
    phone,
    country: country ?? undefined,
    timeZone,
    currency,
  };

  const moveOn = (): void => keep({ photo: null, step: 'services' });
  const upload = useCallMutation('setShopPhoto', {
    inline: true,
    onDone: moveOn,
  });
  const addPhoto = ({ id }: Shop): unknown =>
    photo ? upload.run({ shopId: id, ...photo }) : moveOn();
  const open = useCallMutation('openShop', {
    inline: true,
    onDone: addPhoto,
    // An earlier try opened it after all, and its answer was lost.
    onRefused: ({ code }) => {
      if (code === 'shop_exists') void findShop.run({});
      return code === 'shop_exists';
    },
  });
  const findShop = useCallMutation('listMyShops', {
    inline: true,
    onDone: ({ items: [found] }) => found && amend(found),
  });
  const edit = useCallMutation('editShop', { inline: true, onDone: addPhoto });
  const writes = [open, findShop, edit, upload];
  const saving = allWrites(...writes);

  function amend({ id }: Shop): Promise<boolean> {
    return edit.run({ shopId: id, ...whole, ...details });
  }

  function submit(): void {
    setTried(true);
    writes.forEach((write) => write.clearProblem());
    if (details)
      void (shop
        ? amend(shop)
        : open.run({
            ...whole,
            ...details,
            rewardDescription: t`Loyalty reward`,
          }));
  }

  return (
    <StepPage
      step="address"
      keep={keep}
      question={t`Where can customers find you?`}
      hint={t`This puts you on the map for people nearby, and sets your time zone and currency.`}
      write={{
        ...saving,
        busy: saving.busy || around.isLoading || around.isPlaceholderData,
      }}
      onNext={submit}
    >
      <AddressPicker
        value={address}
        errors={tried ? errors : undefined}
        onChange={(changed) =>
          keep({
            address: changed,
            ...(changed.pin !== address.pin && { region: {} }),
          })
        }
      />
      {address.pin && timeZone && currency && (
        <RegionRows
          value={{ country: country ?? '', timeZone, currency }}
          onChange={(change) =>
            keep({ region: { ...draft.region, ...change } })
          }
        />
      )}
    </StepPage>
  );
}
