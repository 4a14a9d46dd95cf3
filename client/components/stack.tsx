import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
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
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          gap: space[gap],
        },
        style,
      ]}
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
    <View
      style={[
        gap && { gap: space[gap] },
        grow && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...rest}
    />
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
