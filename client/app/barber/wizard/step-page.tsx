import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { WriteState } from '@/hooks/use-call-mutation';
import { takeOverBack } from '@/services/device/back-button';
import { AccountSheet } from './account-sheet';
import { type Step, type StepProps, STEPS } from './draft';
import { useStyles } from './step-page-styles';
interface Props extends Pick<StepProps, 'keep'> {
  step: Step;
  question: string;
  hint: string;
  nextLabel?: string;
  /** What Next saves on the server, if anything. */
  write?: WriteState;
  onNext: () => unknown;
  children: ReactNode;
}

export function StepPage({
  step,
  keep,
  question,
  hint,
  nextLabel = t`Next`,
  write,
  onNext,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const [accountOpen, setAccountOpen] = useState(false);
  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];
  useFocusEffect(
    useCallback(
      () => previous && takeOverBack(() => keep({ step: previous })),
      [previous, keep],
    ),
  );

  return (
    <Page
      title={t`Set up your shop`}
      subtitle={t`Step ${index + 1} of ${STEPS.length}`}
      onBack={previous ? () => keep({ step: previous }) : null}
      action={
        <IconButton
          icon={UserRound}
          label={t`Your account`}
          onPress={() => setAccountOpen(true)}
        />
      }
      header={
        <Row gap="sm" aria-hidden>
          {STEPS.map((each, place) => (
            <View
              key={each}
              style={[styles.dot, place <= index && styles.reached]}
            />
          ))}
        </Row>
      }
      footer={
        write ? (
          <WriteButton write={write} label={nextLabel} onPress={onNext} />
        ) : (
          <Button label={nextLabel} onPress={onNext} />
        )
      }
    >
      <Column gap="xs" style={styles.question}>
        <Text variant="section">{question}</Text>
        <Text variant="small">{hint}</Text>
      </Column>
      {children}
      {accountOpen && <AccountSheet onClose={() => setAccountOpen(false)} />}
    </Page>
  );
}
