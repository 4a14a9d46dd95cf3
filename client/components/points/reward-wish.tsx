import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/rows';

interface Props {
  reward: string;
  value: boolean;
  disabled: boolean;
  onChange: (wanted: boolean) => void;
}

export function RewardWish({ reward, ...toggle }: Props): ReactElement {
  return (
    <RowCard>
      <ToggleRow
        label={t`Use my reward`}
        hint={t`${reward}. No points are taken until the visit is completed.`}
        {...toggle}
      />
    </RowCard>
  );
}
