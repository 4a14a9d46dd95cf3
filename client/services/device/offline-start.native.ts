/** An installed app already has its files. */
export function allowOfflineStart(): void {}
