/** A closed tab runs nothing. */
export function catchUpInBackground(_work: () => Promise<void>): void {}
