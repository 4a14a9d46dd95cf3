import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { photoAddress } from '@/services/api/server-address';
import { ON_GRADIENT, radius } from '@/theme';
import { SlantedGradient } from './slanted-gradient';
import { Text } from './text';

interface Pictured {
  name: string;
  photoUrl: string | null;
  /** A photo on the device that is not uploaded yet. */
  localUri?: string;
}

interface PhotoProps extends Pictured {
  thumbnail?: boolean;
  initialsSize?: number;
  style: StyleProp<ViewStyle>;
}

function initialsOf(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  // Leaves out the "de" of "Navalha de Ouro".
  const capitals = letters.filter((letter) => !/\p{Ll}/u.test(letter));
  return (capitals.length > 1 ? capitals : letters)
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** A photo of any shape, over initials on a gradient that show while it is missing. */
export function Photo({
  name,
  photoUrl,
  localUri,
  thumbnail,
  initialsSize = 48,
  style,
}: PhotoProps): ReactElement {
  const uri =
    localUri ??
    (photoUrl && photoAddress(photoUrl, thumbnail ? 'thumbnail' : 'full'));
  return (
    <SlantedGradient aria-hidden style={[styles.frame, style]}>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{
          color: ON_GRADIENT.strong,
          fontSize: initialsSize,
          lineHeight: initialsSize * 1.3,
        }}
      >
        {initialsOf(name)}
      </Text>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </SlantedGradient>
  );
}

/** Round for a person, `square` for a shop. */
export function Avatar({
  size = 48,
  square,
  ...pictured
}: Pictured & { size?: number; square?: boolean }): ReactElement {
  return (
    <Photo
      {...pictured}
      thumbnail
      initialsSize={size * 0.36}
      style={{
        width: size,
        height: size,
        borderRadius: square ? radius.card : radius.round,
      }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
