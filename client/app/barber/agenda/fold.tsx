import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTheme, type Tone } from '@/theme';
import { useStyles } from './agenda-styles';

interface Props {
  label: string;
  tone?: Tone;
  /** Shown between the label and the rest, folded or not. */
  lead?: ReactNode;
  /** With nothing to fold away, the label is a plain heading. */
  children: ReactElement[];
}

export function Fold({
  label,
  tone = 'neutral',
  lead,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const [open, setOpen] = useState(false);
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
            {open ? 'Hide' : lead ? 'Show all' : 'Show'}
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
