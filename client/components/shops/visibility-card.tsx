import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { ListingCard } from '@/components/places/listing-card';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { MenuRow } from '@/components/ui/rows';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { AccentRole } from '@/theme';
import { ShopCard } from './shop-card';

interface Fix {
  needed: (shop: Shop) => boolean;
  icon: LucideIcon;
  label: string;
  hint: string;
  screen: 'Services' | 'Hours' | 'ShopSettings' | 'ShopLocation';
}

/** Each keeps the shop out of Discover. */
function obstacles(): Fix[] {
  return [
    {
      needed: (shop) => shop.fromPriceCents === null,
      icon: Scissors,
      label: t`Add a service`,
      hint: t`You have no active service`,
      screen: 'Services',
    },
    {
      needed: (shop) => !shop.hasHours,
      icon: Clock,
      label: t`Set your hours`,
      hint: t`You have no weekly hours`,
      screen: 'Hours',
    },
    {
      needed: (shop) => !shop.discoverable,
      icon: EyeOff,
      label: t`Make your shop discoverable`,
      hint: t`It is open only to your customers, and by invite`,
      screen: 'ShopSettings',
    },
  ];
}

/** Each leaves the shop listed, but harder to reach. */
function shortfalls(): Fix[] {
  return [
    {
      needed: (shop) => shop.approximate,
      icon: MapPin,
      label: t`Put the pin on your door`,
      hint: t`Customers see its place as approximate`,
      screen: 'ShopLocation',
    },
    {
      needed: (shop) => !shop.phone,
      icon: Phone,
      label: t`Add a phone number`,
      hint: t`For customers who are late, or past the cutoff`,
      screen: 'ShopSettings',
    },
  ];
}

function Preview({
  shop,
  findable,
}: {
  shop: Shop;
  findable: boolean;
}): ReactElement {
  const { lat, lng, id } = shop;
  const found = useCall(
    'discoverShops',
    findable ? { lat, lng, radiusKm: 0.1, shopIds: id } : null,
    { background: true },
  );
  const listing = found.data?.items[0];
  return (
    <Column gap="sm">
      <Text variant="caption">{t`Your card in Discover`}</Text>
      <AccentRole value="customer">
        {listing ? (
          <ListingCard preview listing={listing} />
        ) : (
          <ShopCard shop={shop} status={shop.barberName} />
        )}
      </AccentRole>
    </Column>
  );
}

/** Tells the barber whether strangers can find the shop, and what to fix if not. */
export function VisibilityCard(): ReactElement {
  const shop = useOwnShop();
  const navigation = useAppNavigation();
  const findable = !obstacles().some(({ needed }) => needed(shop));
  const fixes = [...obstacles(), ...shortfalls()].filter(({ needed }) =>
    needed(shop),
  );
  return (
    <Card>
      <Row>
        <IconTile
          icon={findable ? Eye : EyeOff}
          tone={findable ? 'success' : 'warning'}
        />
        <Column grow>
          <Text variant="strong">
            {findable
              ? t`Customers nearby can find you`
              : t`Customers nearby cannot find you`}
          </Text>
        </Column>
      </Row>
      {fixes.length > 0 && (
        <Column>
          {fixes.map(({ icon, label, hint, screen }) => (
            <MenuRow
              key={label}
              tone="warning"
              icon={icon}
              label={label}
              hint={hint}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Column>
      )}
      <Preview shop={shop} findable={findable} />
    </Card>
  );
}
