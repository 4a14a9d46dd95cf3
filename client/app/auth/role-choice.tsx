import { contract } from '@barbershop/core/contract';
import type { Role } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scissors from 'lucide-react-native/icons/scissors';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { NAME_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { SlantedGradient } from '@/components/ui/slanted-gradient';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WriteButton } from '@/components/ui/write-button';
import { signOut } from '@/hooks/account';
import { useHeldInvite } from '@/hooks/held-invite';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { AccentRole, GRADIENTS, ON_GRADIENT } from '@/theme';
import { styles } from './role-choice-styles';

function choices(): Record<
  Role,
  { icon: LucideIcon; title: string; hint: string }
> {
  return {
    customer: {
      icon: UserRound,
      title: t`Customer`,
      hint: t`Find a barber, book a time and collect points.`,
    },
    barber: {
      icon: Scissors,
      title: t`Barber`,
      hint: t`Run your agenda, your customers and your shop.`,
    },
  };
}

interface CardProps {
  role: Role;
  chosen: Role | undefined;
  onChoose: (role: Role) => void;
}

function RoleCard({ role, chosen, onChoose }: CardProps): ReactElement {
  const { icon: Icon, title, hint } = choices()[role];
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
  const chooseRole = useCallMutation('chooseRole', { form });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'role',
  });
  const chosen: Role | undefined = field.value;
  const isForTeam = useHeldInvite()?.inviteKind === 'team';
  const { setValue } = form;
  useEffect(() => {
    if (isForTeam) setValue('role', 'barber');
  }, [isForTeam, setValue]);
  return (
    <AccentRole value={chosen ?? 'customer'}>
      <Page
        title={t`How will you use the app?`}
        subtitle={t`This cannot be changed later, except through support.`}
        footer={
          <WriteButton
            write={chooseRole}
            label={
              chosen
                ? {
                    barber: t`Continue as a barber`,
                    customer: t`Continue as a customer`,
                  }[chosen]
                : t`Continue`
            }
            onPress={form.handleSubmit(chooseRole.run)}
          />
        }
      >
        {fullName === '' && (
          <FormField control={form.control} name="fullName" {...NAME_FIELD} />
        )}
        <Column gap="lg" role="radiogroup" aria-label={t`Role`}>
          <RoleCard role="customer" chosen={chosen} onChoose={field.onChange} />
          <RoleCard role="barber" chosen={chosen} onChoose={field.onChange} />
        </Column>
        {fieldState.error && (
          <Text variant="small" color="danger" role="alert">
            {fieldState.error.message}
          </Text>
        )}
        <Button variant="plain" compact label={t`Sign out`} onPress={signOut} />
      </Page>
    </AccentRole>
  );
}
