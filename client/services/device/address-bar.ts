export function leaveAddress(): void {
  history.replaceState(null, '', '/');
}

/** The navigator drops a link's fragment, so it is read before that. */
export function watchFragments(onLink: (url: string) => void): void {
  onLink(location.href);
  addEventListener('hashchange', ({ newURL }) => onLink(newURL));
}

/** The server puts a shop's name and services in its page, to be read until the app has drawn them. */
export function dropFirstSight(): void {
  document.getElementById('first-sight')?.remove();
}
