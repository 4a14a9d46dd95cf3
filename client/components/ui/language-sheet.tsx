import { LANGUAGES, nameOfLanguage } from '@barbershop/core/language/languages';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useLanguage } from '@/hooks/language';
import { refresh } from '@/hooks/query-client';
import { chooseLanguage } from '@/services/device/language';
import { toast } from '@/services/toast';
import { ListSheet } from './list-sheet';

export function LanguageSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  return (
    <ListSheet
      title={t`Language`}
      options={LANGUAGES.map((value) => ({
        value,
        label: nameOfLanguage(value),
      }))}
      value={useLanguage()}
      onClose={onClose}
      onChoose={(chosen) =>
        chooseLanguage(chosen).then(
          () => refresh(),
          () => toast.error(t`This language could not be fetched`),
        )
      }
    />
  );
}
