import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { RegionRows } from '@/components/places/region-rows';
import { formatPoints } from '@/components/points/points-words';
import { Gallery } from '@/components/shops/gallery';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { PhotoChooser } from '@/components/ui/photo-chooser';
import { MenuRow, ToggleRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteProblem } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { pickPhoto } from '@/services/device/photos';
import { toast } from '@/services/toast';
import { SettingRow } from './setting-row';

function WorkPhotos(): ReactElement {
  const { id: shopId, gallery } = useOwnShop();
  const add = useCallMutation('addGalleryPhoto');
  const drop = useCallMutation('dropGalleryPhoto');

  async function choose(): Promise<void> {
    const picked = await pickPhoto();
    if (picked && 'problem' in picked) toast.error(picked.problem);
    else if (picked) await add.run({ shopId, base64: picked.base64 });
  }

  return (
    <Section title={t`Photos of your work`}>
      <Gallery
        photos={gallery}
        onRemove={(photoId) => drop.run({ shopId, photoId })}
      />
      {gallery.length < LIMITS.galleryPhotos && (
        <Button
          compact
          variant="outline"
          icon={ImagePlus}
          label={t`Add to the gallery`}
          busy={add.busy}
          onPress={choose}
        />
      )}
    </Section>
  );
}

export function ShopSettings({
  navigation,
}: RouteProps<'ShopSettings'>): ReactElement {
  const shop = useOwnShop();
  const shopId = shop.id;
  const setPhoto = useCallMutation('setShopPhoto', { inline: true });
  const flip = useCallMutation('editShop');
  const offline = Boolean(flip.blocked);

  return (
    <Page title={t`Shop settings`}>
      <PhotoChooser
        wide
        name={shop.name}
        photoUrl={shop.photoUrl}
        busy={setPhoto.busy}
        disabled={offline}
        onChange={(photo) =>
          setPhoto.run({ shopId, base64: photo?.base64 ?? null })
        }
      />
      <WriteProblem write={setPhoto} />
      <RowCard>
        <SettingRow name="name" />
        <SettingRow name="phone" />
        <SettingRow name="about" />
        <SettingRow name="doorNote" />
        <MenuRow
          icon={MapPin}
          label={t`Location`}
          hint={shop.address}
          onPress={() => navigation.navigate('ShopLocation')}
        />
      </RowCard>
      <WorkPhotos />
      <Section title={t`Booking`}>
        <RowCard>
          <ToggleRow
            icon={Eye}
            label={t`Discoverable`}
            hint={t`When off, only your own and invited customers see you`}
            value={shop.discoverable}
            disabled={offline}
            onChange={(discoverable) => flip.run({ shopId, discoverable })}
          />
          <ToggleRow
            icon={UserRoundPlus}
            label={t`Open to new customers`}
            hint={t`When off, only people you invited, added or have served can book`}
            value={shop.newCustomers}
            disabled={offline}
            onChange={(newCustomers) => flip.run({ shopId, newCustomers })}
          />
          <ToggleRow
            icon={CheckCheck}
            label={t`Auto-confirm`}
            hint={t`Accept every request without being asked`}
            value={shop.autoConfirm}
            disabled={offline}
            onChange={(autoConfirm) => flip.run({ shopId, autoConfirm })}
          />
          <SettingRow name="cancelCutoffHours" />
          <SettingRow name="slotStepMin" />
          <MenuRow
            icon={Gift}
            label={t`Points per reward`}
            hint={formatPoints(shop.pointsRewardThreshold)}
            onPress={() => navigation.navigate('PointsProgram')}
          />
        </RowCard>
      </Section>
      <Section title={t`Region`}>
        <RegionRows
          value={shop}
          currencyLocked={shop.currencyLocked}
          onChange={(change) => flip.run({ shopId, ...change })}
        />
        <Text variant="small">{t`Your hours follow the time zone. Booked appointments do not move with it.`}</Text>
      </Section>
    </Page>
  );
}
