import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';
import { Text } from './text';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

/** Children side by side, centred on one line. */
export function Row({
  gap = 'md',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, gaps[gap], style]}
      {...rest}
    />
  );
}

/** Children one above the other. With `grow`, it takes what is left of a row. */
export function Column({
  gap,
  grow,
  style,
  ...rest
}: Props & { grow?: boolean }): ReactElement {
  return (
    <View style={[gap && gaps[gap], grow && styles.grow, style]} {...rest} />
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="md">
      <Row>
        <Column grow>
          <Text variant="section">{title}</Text>
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);
