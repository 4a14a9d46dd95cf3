import type { Point } from '@barbershop/core/distance';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Circle {
  centre: Point;
  radiusKm: number;
}

export interface MapPin extends Point {
  id: string;
  /** What a screen reader says. */
  label: string;
  /** A few characters shown on the pin, such as a price. */
  caption?: string;
}

export interface MapProps {
  /** What a screen reader calls the map. */
  label: string;
  /** The map moves to fit this circle whenever its numbers change. */
  focus: Circle;
  /** Draws the centre of `focus`, and a circle of this radius around it. */
  ringKm?: number;
  /** The user panned or zoomed. Gives the circle that fits the new view. */
  onViewMove?: (view: Circle) => void;

  /** Shops, clustered where they crowd. */
  pins?: MapPin[];
  /** Highlighted, and brought into view. */
  chosenId?: string | null;
  /** Every shop under the tapped pin or cluster, or none for a tap on the map itself. */
  onChoose?: (ids: string[]) => void;

  /** One large pin. With `onPinMove` it can be dragged, or placed by a tap. */
  pin?: Point | null;
  onPinMove?: (point: Point, onBlankMap?: boolean) => void;

  /** A picture that takes no gestures. */
  still?: boolean;
  /** 240 high with round corners, unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}
