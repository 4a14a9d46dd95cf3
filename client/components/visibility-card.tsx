import type { Shop } from '@barbershop/core/contract/shops';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { AccentRole } from '@/theme';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { ListingCard } from './listing-card';
import { MenuRow } from './rows';
import { ShopCard } from './shop-card';
import { Column, Row } from './stack';
import { Text } from './text';

interface Fix {
  needed: (shop: Shop) => boolean;
  icon: LucideIcon;
  label: string;
  hint: string;
  screen: 'Services' | 'Hours' | 'ShopSettings' | 'ShopLocation';
}

/** Each keeps the shop out of Discover. */
const OBSTACLES: Fix[] = [
  {
    needed: (shop) => shop.fromPriceCents === null,
    icon: Scissors,
    label: 'Add a service',
    hint: 'You have no active service',
    screen: 'Services',
  },
  {
    needed: (shop) => !shop.hasHours,
    icon: Clock,
    label: 'Set your hours',
    hint: 'You have no weekly hours',
    screen: 'Hours',
  },
  {
    needed: (shop) => !shop.discoverable,
    icon: EyeOff,
    label: 'Make your shop discoverable',
    hint: 'It is open only to your customers, and by invite',
    screen: 'ShopSettings',
  },
];

/** Each leaves the shop listed, but harder to reach. */
const SHORTFALLS: Fix[] = [
  {
    needed: (shop) => shop.approximate,
    icon: MapPin,
    label: 'Put the pin on your door',
    hint: "It is at your city's centre, so customers see it as approximate",
    screen: 'ShopLocation',
  },
  {
    needed: (shop) => !shop.phone,
    icon: Phone,
    label: 'Add a phone number',
    hint: 'For customers who are late, or past the cutoff',
    screen: 'ShopSettings',
  },
];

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
      <Text variant="caption">Your card in Discover</Text>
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
  const findable = !OBSTACLES.some(({ needed }) => needed(shop));
  const fixes = [...OBSTACLES, ...SHORTFALLS].filter(({ needed }) =>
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
              ? 'Customers nearby can find you'
              : 'Customers nearby cannot find you'}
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
