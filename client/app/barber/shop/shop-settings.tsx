import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Page } from '@/components/page';
import { PhotoChooser } from '@/components/photo-chooser';
import { MenuRow, ToggleRow } from '@/components/rows';
import { Column, Row, Section } from '@/components/stack';
import { Text } from '@/components/text';
import { WriteProblem } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useWrite } from '@/hooks/use-write';
import { formatCount } from '@/services/format';
import { space } from '@/theme';
import { SettingRow } from './setting-row';

function FixedCurrency({ currency }: { currency: string }): ReactElement {
  return (
    <Row style={{ paddingVertical: space.md }}>
      <IconTile icon={Lock} tone="neutral" />
      <Column grow>
        <Text color="strong">Currency</Text>
        <Text variant="small">{currency}, fixed by your first appointment</Text>
      </Column>
    </Row>
  );
}

export function ShopSettings({
  navigation,
}: RouteProps<'ShopSettings'>): ReactElement {
  const shop = useOwnShop();
  const shopId = shop.id;
  const setPhoto = useWrite('setShopPhoto', { inline: true });
  const flip = useWrite('editShop');
  const offline = Boolean(flip.blocked);

  return (
    <Page title="Shop settings">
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
        <MenuRow
          icon={MapPin}
          label="Location"
          hint={shop.address}
          onPress={() => navigation.navigate('ShopLocation')}
        />
      </RowCard>
      <Section title="Booking">
        <RowCard>
          <ToggleRow
            icon={Eye}
            label="Discoverable"
            hint="When off, only your own and invited customers see you"
            value={shop.discoverable}
            disabled={offline}
            onChange={(discoverable) => flip.run({ shopId, discoverable })}
          />
          <ToggleRow
            icon={CheckCheck}
            label="Auto-confirm"
            hint="Accept every request without being asked"
            value={shop.autoConfirm}
            disabled={offline}
            onChange={(autoConfirm) => flip.run({ shopId, autoConfirm })}
          />
          <SettingRow name="cancelCutoffHours" />
          <SettingRow name="slotStepMin" />
          <MenuRow
            icon={Gift}
            label="Points per reward"
            hint={formatCount(shop.pointsRewardThreshold, 'point')}
            onPress={() => navigation.navigate('PointsProgram')}
          />
        </RowCard>
      </Section>
      <Section title="Region">
        <RowCard>
          <SettingRow name="timeZone" />
          {shop.currencyLocked ? (
            <FixedCurrency currency={shop.currency} />
          ) : (
            <SettingRow name="currency" />
          )}
        </RowCard>
      </Section>
    </Page>
  );
}
