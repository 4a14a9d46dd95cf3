import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { PhotoChooser } from '@/components/ui/photo-chooser';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
import type { StepProps } from './draft';
import { StepPage } from './step-page';

export function PhotoStep({ draft, keep }: StepProps): ReactElement {
  const shop = useOwnShopIfOpen();
  const { photo, name = '' } = draft;
  const photoUrl = photo ? null : (shop?.photoUrl ?? null);
  const localUri = photo?.base64
    ? `data:image/jpeg;base64,${photo.base64}`
    : undefined;
  return (
    <StepPage
      step="photo"
      keep={keep}
      question={t`Show customers your shop`}
      hint={t`Your front door or your chair, as a JPEG or PNG.`}
      nextLabel={localUri || photoUrl ? t`Next` : t`Skip for now`}
      onNext={() => keep({ step: 'address' })}
    >
      <PhotoChooser
        wide
        name={name}
        photoUrl={photoUrl}
        localUri={localUri}
        onChange={(picked) =>
          keep({ photo: { base64: picked?.base64 ?? null } })
        }
      />
    </StepPage>
  );
}
