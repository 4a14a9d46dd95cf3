import type { OutputOf } from '@barbershop/core/contract';
import { useEffect, useState } from 'react';
import { heldLink } from '@/services/device/pending-link';
import { useCall } from './use-call';

/** The invite that was opened before signing in, if there is one and it holds. */
export function useHeldInvite():
  (OutputOf<'previewInvite'> & { code: string }) | undefined {
  const [code, setCode] = useState<string>();
  useEffect(
    () =>
      void heldLink().then((path) =>
        setCode(/invite\/([^?]+)/.exec(path ?? '')?.[1]),
      ),
    [],
  );
  const { data } = useCall('previewInvite', code ? { code } : null, {
    background: true,
  });
  return data && code ? { ...data, code } : undefined;
}
