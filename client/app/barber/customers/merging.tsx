import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { CustomerSearch } from '@/app/barber/book/customer-search';
import { Callout } from '@/components/ui/callout';
import { confirm } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { toast } from '@/services/toast';

type Named = Pick<Customer, 'id' | 'fullName' | 'guest'>;

function useMerge(
  onDone?: () => void,
): (guest: Named, into: Named) => Promise<void> {
  const { id: shopId } = useOwnShop();
  const merge = useCallMutation('mergeGuest', {
    onDone: ({ fullName }) => {
      onDone?.();
      toast.success(t`Merged into ${fullName}`);
    },
  });
  return async (guest, into) => {
    const [name, other] = [guest.fullName, into.fullName];
    const sure = await confirm({
      title: t`Merge ${name} into ${other}?`,
      message: [
        t`Visits, points and notes add up, and the private links of both end. This cannot be undone.`,
        !into.guest && t`${other} has an account, and will see this history.`,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t`Merge`,
      destructive: true,
    });
    if (sure)
      await merge.run({ shopId, customerId: into.id, guestId: guest.id });
  };
}

/** Names those who share a customer's phone, and lets the owner merge a guest among them. */
export function SamePhone({
  customer,
  others,
}: {
  customer: Named;
  others: Named[];
}): ReactNode {
  const { isOwner } = useOwnShop();
  const askToMerge = useMerge();
  return others.map((other) => (
    <Callout
      key={other.id}
      tone="neutral"
      icon={Users}
      message={t`Same phone as ${other.fullName}`}
      action={
        isOwner && (customer.guest || other.guest)
          ? {
              label: t`Merge them`,
              onPress: () =>
                customer.guest
                  ? askToMerge(customer, other)
                  : askToMerge(other, customer),
            }
          : undefined
      }
    />
  ));
}

export function MergeSheet({
  guest,
  onClose,
}: {
  guest: Customer;
  onClose: () => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const askToMerge = useMerge(onClose);
  return (
    <Sheet tall title={t`Merge into another customer`} onClose={onClose}>
      <CustomerSearch
        autoFocus
        exceptId={guest.id}
        typed={typed}
        onType={setTyped}
        onPick={(into) => askToMerge(guest, into)}
      />
    </Sheet>
  );
}
