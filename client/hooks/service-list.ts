import type { InputOf } from '@barbershop/core/contract';
import type { Service } from '@barbershop/core/contract/services';
import { useRef } from 'react';
import { allWrites } from './all-writes';
import { useOwnShop } from './own-shop';
import { refresh } from './query-client';
import { useCallMutation, type WriteState } from './use-call-mutation';

type Terms = Omit<InputOf<'offerService'>, 'shopId'>;

const ONE_OF_MANY = { inline: true, refreshes: [] };

/**
 * Makes the shop offer exactly the services given. It starts from the server's list and
 * matches by name, so that trying again, even after a restart, adds none twice.
 */
export function useServiceListWrite(
  onDone: () => void,
): WriteState & { run: (wanted: Terms[]) => Promise<void> } {
  const { id: shopId } = useOwnShop();
  const offer = useCallMutation('offerService', ONE_OF_MANY);
  const edit = useCallMutation('editService', ONE_OF_MANY);
  const withdraw = useCallMutation('withdrawService', ONE_OF_MANY);
  const found = useRef<Service[]>([]);
  const list = useCallMutation('listServices', {
    ...ONE_OF_MANY,
    onDone: ({ items }) => (found.current = items),
  });
  const writes = [list, offer, edit, withdraw];

  async function run(wanted: Terms[]): Promise<void> {
    writes.forEach((write) => write.clearProblem());
    if (!(await list.run({ shopId }))) return;
    const offered = found.current;
    for (const { id, name } of offered) {
      if (wanted.some((terms) => terms.name === name)) continue;
      if (!(await withdraw.run({ serviceId: id }))) return;
    }
    for (const terms of wanted) {
      const serviceId = offered.find(({ name }) => name === terms.name)?.id;
      const saved = serviceId
        ? await edit.run({ ...terms, serviceId, active: true })
        : await offer.run({ ...terms, shopId });
      if (!saved) return;
    }
    void refresh();
    onDone();
  }

  return { ...allWrites(...writes), run };
}
