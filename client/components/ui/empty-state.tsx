import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '@/theme';
import { Button, type ButtonProps } from './button';
import { Text } from './text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** The button that ends it. */
  action?: ButtonProps;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  action,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.empty}>
      <Icon size={48} strokeWidth={1.5} color={colors.muted} />
      <Text variant="section" centered>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" centered style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button compact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  hint: { maxWidth: 320 },
  action: { marginTop: space.sm, paddingHorizontal: space.gutter },
});
