// A phone has no address bar, and no page from the server.
export function leaveAddress(): void {}
export function watchFragments(): void {}
export function dropFirstSight(): void {}
