import { totalsOf } from '@barbershop/core/book/terms';
import type { Service } from '@barbershop/core/contract/services';
import { holdsEveryWord } from '@barbershop/core/typed-text';
import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/services/format';

export const LONG_SERVICE_LIST = 9;

export function priceWords(services: Service[], currency: string): string {
  const price = formatMoney(totalsOf(services).priceCents, currency);
  return services.some(({ priceFrom }) => priceFrom) ? t`from ${price}` : price;
}

export function categoriesOf(services: Service[]): string[] {
  return [...new Set(services.flatMap(({ category }) => category ?? []))];
}

interface Props {
  services: Service[];
  children: (shown: Service[]) => ReactNode;
}

/** Narrows a long list of services by category and by search. A short one is shown as it is. */
export function ServiceFilter({ services, children }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<string | null>(null);
  if (services.length < LONG_SERVICE_LIST) return children(services);
  const categories = categoriesOf(services);
  const shown = services.filter(({ name, category, description }) =>
    search
      ? holdsEveryWord([name, category, description].join(' '), search)
      : category === (chosen ?? category),
  );
  return (
    <>
      <SearchField
        label={t`Search services`}
        value={search}
        onChangeText={setSearch}
      />
      {categories.length > 1 && !search && (
        <ChipRow>
          {categories.map((category) => (
            <Chip
              key={category}
              toggles
              label={category}
              selected={category === chosen}
              onPress={() => setChosen(category === chosen ? null : category)}
            />
          ))}
        </ChipRow>
      )}
      {shown.length === 0 && (
        <Text variant="small">{t`No service matches.`}</Text>
      )}
      {children(shown)}
    </>
  );
}

/** The services under their categories, in the shop's order. */
export function ServiceGroups({ services, children }: Props): ReactElement {
  return (
    <ServiceFilter services={services}>
      {(shown) =>
        [...new Set(shown.map(({ category }) => category))].map(
          (heading, place) => (
            <Column key={heading} gap="sm">
              {(heading !== null || place > 0) && (
                <Text variant="label">{heading ?? t`Other services`}</Text>
              )}
              {children(shown.filter(({ category }) => category === heading))}
            </Column>
          ),
        )
      }
    </ServiceFilter>
  );
}
