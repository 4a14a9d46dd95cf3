/** Browsers have no haptics worth using. */
export function tapFeedback(): void {}
