import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Tone, useTheme } from '@/theme';
import { useStyles } from './agenda-styles';

interface Props {
  label: string;
  tone?: Tone;
  startsOpen?: boolean;
  /** Shown between the label and the rest, folded or not. */
  lead?: ReactNode;
  /** With nothing to fold away, the label is a plain heading. */
  children: ReactElement[];
}

export function Fold({
  label,
  tone = 'neutral',
  startsOpen = false,
  lead,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const [open, setOpen] = useState(startsOpen);
  const Chevron = open ? ChevronUp : ChevronDown;
  const heading = (
    <Text variant="label" color={tone} style={styles.name}>
      {label}
    </Text>
  );
  return (
    <>
      {children.length > 0 ? (
        <Touchable
          aria-label={label}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.fold}
        >
          {heading}
          <Text variant="caption" color={tone}>
            {open ? t`Hide` : lead ? t`Show all` : t`Show`}
          </Text>
          <Chevron size={18} color={tones[tone].text} />
        </Touchable>
      ) : (
        <Column style={styles.fold}>{heading}</Column>
      )}
      {lead}
      {open && children}
    </>
  );
}
