import { contract } from '@barbershop/core/contract';
import type { Role } from '@barbershop/core/status';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scissors from 'lucide-react-native/icons/scissors';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { NAME_FIELD } from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { SlantedGradient } from '@/components/slanted-gradient';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { WriteButton } from '@/components/write-button';
import { signOut } from '@/hooks/account';
import { useProfile } from '@/hooks/session';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { AccentRole, GRADIENTS, ON_GRADIENT } from '@/theme';
import { styles } from './role-choice-styles';

const CHOICES = {
  customer: {
    icon: UserRound,
    title: 'Customer',
    hint: 'Find a barber, book a time and collect points.',
  },
  barber: {
    icon: Scissors,
    title: 'Barber',
    hint: 'Run your agenda, your customers and your shop.',
  },
};

interface CardProps {
  role: Role;
  chosen: Role | undefined;
  onChoose: (role: Role) => void;
}

function RoleCard({ role, chosen, onChoose }: CardProps): ReactElement {
  const { icon: Icon, title, hint } = CHOICES[role];
  const Tick = role === chosen ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={role === chosen}
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => onChoose(role)}
    >
      <SlantedGradient colors={GRADIENTS[role]} style={styles.card}>
        <View style={styles.disc}>
          <Icon size={28} color={ON_GRADIENT.strong} />
        </View>
        <Column grow gap="xs">
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          <Text variant="small" style={styles.hint}>
            {hint}
          </Text>
        </Column>
        <Tick
          size={28}
          color={role === chosen ? GRADIENTS[role][0] : ON_GRADIENT.soft}
          fill={role === chosen ? ON_GRADIENT.strong : 'none'}
        />
      </SlantedGradient>
    </Touchable>
  );
}

export function RoleChoice(): ReactElement {
  const { fullName } = useProfile();
  const form = useCheckedForm(contract.chooseRole.input, { fullName });
  const chooseRole = useWrite('chooseRole', { form });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'role',
  });
  const chosen: Role | undefined = field.value;
  return (
    <AccentRole value={chosen ?? 'customer'}>
      <Page
        title="How will you use the app?"
        subtitle="This cannot be changed later, except through support."
        footer={
          <WriteButton
            write={chooseRole}
            label={chosen ? `Continue as a ${chosen}` : 'Continue'}
            onPress={form.handleSubmit(chooseRole.run)}
          />
        }
      >
        {fullName === '' && (
          <FormField control={form.control} name="fullName" {...NAME_FIELD} />
        )}
        <Column gap="lg" role="radiogroup" aria-label="Role">
          <RoleCard role="customer" chosen={chosen} onChoose={field.onChange} />
          <RoleCard role="barber" chosen={chosen} onChoose={field.onChange} />
        </Column>
        {fieldState.error && (
          <Text variant="small" color="danger" role="alert">
            {fieldState.error.message}
          </Text>
        )}
        <Button variant="plain" compact label="Sign out" onPress={signOut} />
      </Page>
    </AccentRole>
  );
}
