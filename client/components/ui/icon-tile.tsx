import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useTheme, type Tone } from '@/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a disc of its tone's tint. */
export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = 40,
}: Props): ReactElement {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: fill,
      }}
    >
      <Icon size={size / 2} color={text} />
    </View>
  );
}
