import { useState, type ReactElement } from 'react';
import {
  AddressPicker,
  addressOf,
  checkAddress,
  type AddressErrors,
} from '@/components/address-picker';
import { confirm } from '@/components/confirm-dialog';
import { useDiscardGuard } from '@/components/discard-guard';
import { Page } from '@/components/page';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useSurroundings } from '@/hooks/places';
import { useWrite } from '@/hooks/use-write';
import { formatZone } from '@/services/format';
import { toast } from '@/services/toast';

function confirmZone(from: string, to: string): Promise<boolean> {
  const [kept, offered] = [from, to].map(formatZone);
  return confirm({
    title: 'Change the time zone too?',
    message: `The new pin is in ${offered}, and your shop keeps ${kept} time. Opening hours follow the zone; booked appointments keep their moment in time.`,
    confirmLabel: 'Change time zone',
    cancelLabel: 'Keep time zone',
  });
}

export function ShopLocation({
  navigation,
}: RouteProps<'ShopLocation'>): ReactElement {
  const shop = useOwnShop();
  const [value, setValue] = useState(() => addressOf(shop));
  const [errors, setErrors] = useState<AddressErrors>();
  const moved = value.pin?.lat !== shop.lat || value.pin.lng !== shop.lng;
  const surroundings = useSurroundings(value.pin);
  const markSaved = useDiscardGuard(moved || value.address !== shop.address);
  const write = useWrite('editShop', {
    inline: true,
    onDone: () => {
      markSaved();
      toast.success('Location saved');
      navigation.goBack();
    },
  });

  async function save(): Promise<void> {
    const { details, errors: found } = checkAddress(value);
    setErrors(found);
    if (!details) return;
    const zone = moved
      ? (await surroundings.refetch()).data?.timeZone
      : undefined;
    const changesZone =
      zone &&
      zone !== shop.timeZone &&
      (await confirmZone(shop.timeZone, zone));
    await write.run({
      shopId: shop.id,
      ...details,
      ...(changesZone && { timeZone: zone }),
    });
  }

  return (
    <Page
      title="Location"
      footer={
        <WriteButton write={write} label="Save location" onPress={save} />
      }
    >
      <AddressPicker
        value={value}
        errors={errors}
        showRegion={false}
        onChange={(changed) => {
          setErrors(undefined);
          setValue(changed);
        }}
      />
    </Page>
  );
}
