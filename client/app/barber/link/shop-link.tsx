import { t } from '@lingui/core/macro';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { type RouteProps, useOpenTab } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { copyText } from '@/services/device/clipboard';
import { printPage } from '@/services/device/files';
import { shareText } from '@/services/device/share';
import { ON_GRADIENT, radius } from '@/theme';
import { isPrivateAddress, posterOf, qrDrawingOf } from './poster';

const CODE_SIDE = 200;

export function ShopLink({ route }: RouteProps<'ShopLink'>): ReactElement {
  const shop = useOwnShop();
  const openTab = useOpenTab();
  const { name, url } = shop;
  const { viewBox, path } = qrDrawingOf(url);
  return (
    <Page
      title={t`Your link`}
      footer={
        route.params?.isNew && (
          <Button
            label={t`Go to my agenda`}
            onPress={() => openTab('Agenda')}
          />
        )
      }
    >
      <Text>{t`Put it in your profile, in a message or on the mirror. Clients book from it with no app and no account.`}</Text>
      {isPrivateAddress(url) && (
        <Callout
          tone="warning"
          title={t`Clients cannot reach this address`}
          message={t`It works only on this computer or its network. Whoever runs the server must set PUBLIC_URL to its public address.`}
        />
      )}
      {!shop.discoverable && (
        <Callout
          tone="warning"
          message={t`Your shop is hidden, so this link opens only for your own customers.`}
        />
      )}
      <Card>
        <View
          accessible
          role="img"
          aria-label={t`QR code of your link`}
          style={styles.code}
        >
          <Svg width={CODE_SIDE} height={CODE_SIDE} viewBox={viewBox}>
            <Path d={path} fill={ON_GRADIENT.ink} />
          </Svg>
        </View>
        <Text variant="label" centered selectable>
          {url}
        </Text>
      </Card>
      <Column gap="sm">
        <Button
          compact
          variant="secondary"
          icon={Share2}
          label={t`Share link`}
          onPress={() => shareText(t`Book at ${name}: ${url}`)}
        />
        <Button
          compact
          variant="outline"
          icon={Copy}
          label={t`Copy link`}
          onPress={() => copyText(url)}
        />
        <Button
          compact
          variant="outline"
          icon={Printer}
          label={t`Print a poster`}
          onPress={() =>
            printPage(posterOf(shop, t`Scan to book your next visit`))
          }
        />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    borderRadius: radius.slot,
    backgroundColor: ON_GRADIENT.strong,
  },
});
