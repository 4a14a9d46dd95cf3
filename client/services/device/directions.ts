import { destinationText, type Destination } from './destination';

export function openDirections(shop: Destination): void {
  const link = `https://www.google.com/maps/dir/?api=1&destination=${destinationText(shop)}`;
  window.open(link, '_blank', 'noopener,noreferrer');
}
