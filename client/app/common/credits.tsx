import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

function sources(): Record<'name' | 'gives' | 'terms', string>[] {
  return [
    {
      name: t`GeoNames`,
      gives: t`Towns, regions and postcodes`,
      terms: t`CC BY 4.0 · geonames.org`,
    },
    {
      name: t`OpenAddresses`,
      gives: t`Street addresses in the United States`,
      terms: 'openaddresses.io',
    },
    {
      name: t`© OpenStreetMap contributors`,
      gives: t`Lakes, and the streets imported by this server`,
      terms: t`ODbL · openstreetmap.org/copyright`,
    },
    {
      name: t`Natural Earth`,
      gives: t`Coasts and borders on the web map`,
      terms: t`Public domain · naturalearthdata.com`,
    },
  ];
}

export function Credits(): ReactElement {
  return (
    <Page title={t`Data credits`}>
      <Text>{t`Address search and the map are built on open data.`}</Text>
      {sources().map(({ name, gives, terms }) => (
        <Card key={name}>
          <Column gap="xs">
            <Text variant="strong">{name}</Text>
            <Text>{gives}</Text>
            <Text variant="small" selectable>
              {terms}
            </Text>
          </Column>
        </Card>
      ))}
    </Page>
  );
}
