/** On a phone the caret leaves with the keyboard. */
export function dropStaleCarets(): void {}
