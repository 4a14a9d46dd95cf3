/** Passes a path from a phone's browser to the installed app. Null where there can be none to pass to. */
export const handOverToApp: ((path: string) => void) | null =
  /Android|iPhone|iPad/.test(navigator.userAgent)
    ? (path) => location.assign(`barbershop://${path}`)
    : null;
