import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { onPanel } from '@/components/points/gradient-panel';
import { ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Avatar } from '@/components/ui/photo';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { photoAddress } from '@/services/api/server-address';
import { GRADIENTS, space } from '@/theme';

const THUMBNAIL = 104;

interface Props {
  photos: Shop['gallery'];
  /** Lets the shop's owner take the open photo out. */
  onRemove?: (photoId: string) => unknown;
}

/** A strip of a shop's work, each photo of which opens full screen. */
export function Gallery({ photos, onRemove }: Props): ReactElement | null {
  const [open, setOpen] = useState(-1);
  if (photos.length === 0) return null;
  const shown = photos[open];
  const close = (): void => setOpen(-1);
  const nameOf = (index: number): string =>
    t`Photo ${index + 1} of ${photos.length}`;
  return (
    <>
      <ChipRow>
        {photos.map(({ id, url }, index) => (
          <Touchable
            key={id}
            aria-label={nameOf(index)}
            onPress={() => setOpen(index)}
          >
            <Avatar square size={THUMBNAIL} name="" photoUrl={url} />
          </Touchable>
        ))}
      </ChipRow>
      {shown && (
        <Overlay label={nameOf(open)} onRequestClose={close}>
          <SafeAreaView style={styles.viewer}>
            <Row style={styles.bar}>
              <IconButton icon={X} label={t`Close`} onPress={close} />
              {onRemove && (
                <IconButton
                  variant="danger"
                  icon={Trash2}
                  label={t`Remove photo`}
                  onPress={() => {
                    close();
                    onRemove(shown.id);
                  }}
                />
              )}
            </Row>
            <Image
              source={{ uri: photoAddress(shown.url, 'full') }}
              accessibilityLabel={nameOf(open)}
              contentFit="contain"
              style={styles.photo}
            />
            <Row style={styles.bar}>
              <IconButton
                icon={ChevronLeft}
                label={t`Previous photo`}
                disabled={open === 0}
                onPress={() => setOpen(open - 1)}
              />
              <Text style={onPanel}>{nameOf(open)}</Text>
              <IconButton
                icon={ChevronRight}
                label={t`Next photo`}
                disabled={open === photos.length - 1}
                onPress={() => setOpen(open + 1)}
              />
            </Row>
          </SafeAreaView>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: GRADIENTS.hero[0] },
  bar: { justifyContent: 'space-between', padding: space.lg },
  photo: { flex: 1 },
});
