import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, useTheme } from '@/theme';
import { useAnnouncement } from './announce';
import { Button, type ButtonProps } from './button';
import { Column } from './stack';
import { Text } from './text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
  children?: ReactNode;
}

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Callout({
  message,
  title,
  tone = 'accent',
  icon: Icon = ICONS[tone] ?? Info,
  action,
  children,
}: Props): ReactElement {
  useAnnouncement(tone === 'danger' ? message : null);
  const { text, fill } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: fill }]}
    >
      <Icon size={20} color={text} />
      <Column grow gap="xs">
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" color={title ? 'body' : tone}>
          {message}
        </Text>
        {children}
        {action && (
          <Button compact variant="outline" style={styles.action} {...action} />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
