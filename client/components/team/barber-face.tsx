import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space, themedStyles, useTheme } from '@/theme';

const FACE = 52;

interface Props {
  /** Null stands for "Anyone". */
  barber: Pick<StaffMember, 'name' | 'photoUrl'> | null;
  selected?: boolean;
  /** Makes it one choice of a radio group. */
  onPress?: () => void;
  disabled?: boolean;
}

/** A round photo over a name. */
export function BarberFace({
  barber,
  selected = false,
  onPress,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const name = barber?.name ?? t`Anyone`;
  const face = (
    <>
      <View style={[styles.ring, selected && styles.chosen]}>
        {barber ? (
          <Avatar name={name} photoUrl={barber.photoUrl} size={FACE} />
        ) : (
          <View style={styles.anyone}>
            <Users size={24} color={colors.accent} />
          </View>
        )}
      </View>
      <Text
        narrow
        variant="caption"
        color={selected ? 'accent' : 'body'}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.face}>{face}</View>;
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.face}
    >
      {face}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  face: { width: 72, alignItems: 'center', gap: space.xs },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  anyone: {
    width: FACE,
    height: FACE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  name: { textAlign: 'center' },
}));
