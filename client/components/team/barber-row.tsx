import { doesAll } from '@barbershop/core/book/duties';
import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '@/components/ui/chip';
import { BarberFace } from './barber-face';

interface Props {
  barbers: StaffMember[];
  /** Undefined is anyone. */
  value: string | undefined;
  onChange: (staffId: string | undefined) => void;
  disabled?: boolean;
}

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
  return (
    <View role="radiogroup" aria-label={t`Barber`}>
      <ChipRow>
        {[null, ...barbers].map((barber) => (
          <BarberFace
            key={barber?.id ?? ''}
            barber={barber}
            selected={barber?.id === value}
            disabled={disabled}
            onPress={() => onChange(barber?.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
