import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Page } from '@/components/page';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';

const SOURCES = [
  {
    name: 'GeoNames',
    gives: 'Towns, cities and regions',
    terms: 'CC BY 4.0 · geonames.org',
  },
  {
    name: 'OpenAddresses',
    gives: 'Street addresses in the United States',
    terms: 'openaddresses.io',
  },
  {
    name: '© OpenStreetMap contributors',
    gives: 'Streets imported by this server',
    terms: 'ODbL · openstreetmap.org/copyright',
  },
  {
    name: 'Natural Earth',
    gives: 'Coasts and borders on the web map',
    terms: 'Public domain · naturalearthdata.com',
  },
];

export function Credits(): ReactElement {
  return (
    <Page title="Data credits">
      <Text>Address search and the map are built on open data.</Text>
      {SOURCES.map(({ name, gives, terms }) => (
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
