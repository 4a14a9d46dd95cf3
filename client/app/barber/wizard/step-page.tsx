import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import type { WriteState } from '@/hooks/use-write';
import { AccountSheet } from './account-sheet';
import { STEPS, type Step, type StepProps } from './draft';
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
  nextLabel = 'Next',
  write,
  onNext,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const [accountOpen, setAccountOpen] = useState(false);
  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];

  return (
    <Page
      title="Set up your shop"
      subtitle={`Step ${index + 1} of ${STEPS.length}`}
      onBack={previous ? () => keep({ step: previous }) : null}
      action={
        <IconButton
          icon={UserRound}
          label="Your account"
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
