import { clsx, type ClassValue } from 'clsx';
import L from 'leaflet';

/** Leaflet would read a string as HTML, so text goes in as an element. */
export function spanOf(text = ''): HTMLSpanElement {
  const span = document.createElement('span');
  span.textContent = text;
  return span;
}

export function iconOf(
  classes: ClassValue,
  html: HTMLElement,
  options: L.DivIconOptions,
): L.DivIcon {
  return L.divIcon({ ...options, className: clsx(classes), html });
}
