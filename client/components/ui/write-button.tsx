import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WriteState } from '@/hooks/use-call-mutation';
import { space } from '@/theme';
import { Button, type ButtonProps } from './button';
import { Callout } from './callout';
import { Text } from './text';

/** Says why a write is disabled, or why it failed. */
export function WriteProblem({
  write,
}: {
  write: WriteState;
}): ReactElement | null {
  if (write.blocked)
    return (
      <Text variant="small" centered>
        {write.blocked}
      </Text>
    );
  return write.problem ? (
    <Callout tone="danger" message={write.problem} />
  ) : null;
}

/** The button of a write: busy while it runs, disabled offline, and Retry after a time-out. */
export function WriteButton({
  write,
  label,
  disabled,
  style,
  ...rest
}: ButtonProps & { write: WriteState }): ReactElement {
  return (
    <View style={[styles.stack, style]}>
      <WriteProblem write={write} />
      <Button
        label={write.canRetry ? t`Retry` : label}
        busy={write.busy}
        disabled={disabled || Boolean(write.blocked)}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
