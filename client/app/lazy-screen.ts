import { type ComponentType, lazy } from 'react';

/** A screen whose code is fetched when it is first shown. */
export function lazyScreen<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, unknown>>,
  name: Name,
): ComponentType {
  return lazy(async () => ({ default: (await load())[name] as ComponentType }));
}
