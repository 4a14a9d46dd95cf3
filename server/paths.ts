import { fileURLToPath } from 'node:url';

/** Holds from source and from the bundle, since both lie one folder below the root. */
export const packageRoot = fileURLToPath(new URL('..', import.meta.url));
