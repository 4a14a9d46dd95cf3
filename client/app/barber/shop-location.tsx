import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { AddressPicker } from '@/components/places/address-picker';
import {
  type AddressErrors,
  addressOf,
  checkAddress,
} from '@/components/places/shop-address';
import { confirm } from '@/components/ui/confirm-dialog';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { Page } from '@/components/ui/page';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useSurroundings } from '@/hooks/places';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatZone } from '@/services/format';
import { toast } from '@/services/toast';

function confirmZone(from: string, to: string): Promise<boolean> {
  const [kept, offered] = [formatZone(from), formatZone(to)];
  return confirm({
    title: t`Change the time zone too?`,
    message: t`The new pin is in ${offered}, and your shop keeps ${kept} time. Opening hours follow the zone; booked appointments keep their moment in time.`,
    confirmLabel: t`Change time zone`,
    cancelLabel: t`Keep time zone`,
  });
}

function confirmOldPin(): Promise<boolean> {
  return confirm({
    title: t`Is the pin still right?`,
    message: t`The address is new, but the pin has not moved. If the shop has moved, pick a suggestion or place the pin first.`,
    confirmLabel: t`The pin is right`,
    cancelLabel: t`Move the pin`,
  });
}

export function ShopLocation({
  navigation,
}: RouteProps<'ShopLocation'>): ReactElement {
  const shop = useOwnShop();
  const [value, setValue] = useState(() => addressOf(shop));
  const [errors, setErrors] = useState<AddressErrors>();
  const moved = value.pin?.lat !== shop.lat || value.pin.lng !== shop.lng;
  const surroundings = useSurroundings(value.pin, value.country);
  const markSaved = useDiscardGuard(moved || value.address !== shop.address);
  const write = useCallMutation('editShop', {
    inline: true,
    onDone: () => {
      markSaved();
      toast.success(t`Location saved`);
      navigation.goBack();
    },
  });

  async function save(): Promise<void> {
    const { details, errors: found } = checkAddress(value);
    setErrors(found);
    if (!details) return;
    if (!moved && details.address !== shop.address && !(await confirmOldPin()))
      return;
    const around = moved ? (await surroundings.refetch()).data : undefined;
    const zone = around?.timeZone;
    const changesZone =
      zone &&
      zone !== shop.timeZone &&
      (await confirmZone(shop.timeZone, zone));
    await write.run({
      shopId: shop.id,
      ...details,
      country: around?.country ?? undefined,
      ...(changesZone && { timeZone: zone }),
    });
  }

  return (
    <Page
      title={t`Location`}
      footer={
        <WriteButton write={write} label={t`Save location`} onPress={save} />
      }
    >
      <AddressPicker
        value={value}
        errors={errors}

        onChange={(changed) => {
          setErrors(undefined);
          setValue(changed);
        }}
      />
    </Page>
  );
}
