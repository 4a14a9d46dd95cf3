import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { isAnyAnswerLost } from '@/hooks/lost-answers';
import { queryClient } from '@/hooks/query-client';
import { radius, space, themedStyles } from '@/theme';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = Question & { answer: (confirmed: boolean) => void };

/** The newest host asks, since iOS only shows a modal from inside the one on top. */
const hosts: ((asked: Asked) => void)[] = [];

export function confirm(question: Question): Promise<boolean> {
  return new Promise((answer) => hosts.at(-1)?.({ ...question, answer }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t`Discard what you typed?`,
    message:
      isAnyAnswerLost() || queryClient.isMutating()
        ? t`We do not know yet whether this was saved. You will be told if it was.`
        : t`Your changes have not been saved.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    destructive: true,
  });
}

export function ConfirmHost(): ReactElement | null {
  const styles = useStyles();
  const [asked, setAsked] = useState<Asked | null>(null);
  useEffect(() => {
    hosts.push(setAsked);
    return () => void hosts.splice(hosts.indexOf(setAsked), 1);
  }, []);
  if (!asked) return null;

  const settle = (confirmed: boolean): void => {
    setAsked(null);
    asked.answer(confirmed);
  };
  return (
    <Overlay label={asked.title} onRequestClose={() => settle(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text variant="section">{asked.title}</Text>
          {Boolean(asked.message) && <Text>{asked.message}</Text>}
          <View style={styles.answers}>
            <Button
              variant="outline"
              label={asked.cancelLabel ?? t`Not now`}
              onPress={() => settle(false)}
            />
            <Button
              variant={asked.destructive ? 'destructive' : 'primary'}
              label={asked.confirmLabel}
              onPress={() => settle(true)}
            />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  // The safe answer comes first for the keyboard's focus, and last for the eye.
  answers: {
    flexDirection: 'column-reverse',
    gap: space.sm,
    marginTop: space.md,
  },
}));
