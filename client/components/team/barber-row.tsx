import { doesAll } from '@barbershop/core/book/duties';
import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BelowFold } from '@/components/ui/after-paint';
import { ChipRow } from '@/components/ui/chip';
import { BarberFace } from './barber-face';

interface Props {
  barbers: StaffMember[];
  /** Undefined is anyone. */
  value: string | undefined;
  onChange: (staffId: string | undefined) => void;
  disabled?: boolean;
}

/** As many faces as a phone shows at once. */
const FIRST_DRAWN = 5;

/** Those who do every one of these services. */
export function barbersFor(
  barbers: StaffMember[],
  serviceIds: string[],
): StaffMember[] {
  return barbers.filter((barber) => doesAll(barber, serviceIds));
}

/** One row of faces. Shows nothing where there is no choice. */
export function BarberRow({
  barbers,
  value,
  onChange,
  disabled,
}: Props): ReactElement | null {
  if (barbers.length < 2) return null;
  const faces = [null, ...barbers].map((barber) => (
    <BarberFace
      key={barber?.id ?? ''}
      barber={barber}
      selected={barber?.id === value}
      disabled={disabled}
      onPress={() => onChange(barber?.id)}
    />
  ));
  return (
    <View role="radiogroup" aria-label={t`Barber`}>
      <ChipRow>
        {faces.slice(0, FIRST_DRAWN)}
        <BelowFold>{faces.slice(FIRST_DRAWN)}</BelowFold>
      </ChipRow>
    </View>
  );
}
