import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { RowCard } from '@/components/ui/card';
import { ListSheet } from '@/components/ui/list-sheet';
import { InfoRow, MenuRow } from '@/components/ui/rows';
import { useCall } from '@/hooks/use-call';
import { formatZone } from '@/services/format';

export type ShopRegion = Pick<Shop, 'country' | 'timeZone' | 'currency'>;

interface Props {
  value: ShopRegion;
  onChange: (change: Partial<ShopRegion>) => unknown;
  currencyLocked?: boolean;
}

/** A shop's country, time zone and currency, each chosen from a list. */
export function RegionRows({
  value,
  onChange,
  currencyLocked,
}: Props): ReactElement {
  const lists = useCall(
    'listRegions',
    {},
    { background: true, staleTime: Infinity },
  ).data;
  const [open, setOpen] = useState<keyof ShopRegion | null>(null);
  const labels = {
    country: t`Country`,
    timeZone: t`Time zone`,
    currency: t`Currency`,
  };
  const { country, timeZone, currency } = value;
  return (
    <>
      <RowCard>
        <MenuRow
          icon={Flag}
          label={labels.country}
          hint={
            lists?.country.find((each) => each.value === country)?.label ??
            country
          }
          onPress={() => setOpen('country')}
        />
        <MenuRow
          icon={Globe}
          label={labels.timeZone}
          hint={formatZone(timeZone)}
          onPress={() => setOpen('timeZone')}
        />
        {currencyLocked ? (
          <InfoRow
            icon={Lock}
            label={labels.currency}
          >{t`${currency}, fixed by your first appointment`}</InfoRow>
        ) : (
          <MenuRow
            icon={Banknote}
            label={labels.currency}
            hint={currency}
            onPress={() => setOpen('currency')}
          />
        )}
      </RowCard>
      {open && lists && (
        <ListSheet
          title={labels[open]}
          options={lists[open]}
          value={value[open]}
          onChoose={(chosen) => onChange({ [open]: chosen })}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
