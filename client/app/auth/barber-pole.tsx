import type { ReactElement } from 'react';
import Svg, { ClipPath, G, Path, Rect } from 'react-native-svg';
import { ON_GRADIENT } from '@/theme';

const STRIPE_TOPS = [14, 42, 70, 98, 126];

/** The app's mark. */
export function BarberPole({ height }: { height: number }): ReactElement {
  return (
    <Svg width={height * 0.4} height={height} viewBox="0 0 56 140" aria-hidden>
      <ClipPath id="glass">
        <Rect x={8} y={24} width={40} height={92} />
      </ClipPath>
      <G clipPath="url(#glass)">
        <Rect x={8} y={24} width={40} height={92} fill={ON_GRADIENT.strong} />
        {STRIPE_TOPS.map((top, index) => (
          <Path
            key={top}
            d={`M8 ${top + 14}l40 -26v14l-40 26z`}
            fill={index % 2 ? ON_GRADIENT.poleRed : ON_GRADIENT.poleBlue}
          />
        ))}
      </G>
      <Path
        d="M14 12a14 12 0 0 1 28 0zM14 128a14 12 0 0 0 28 0z"
        fill={ON_GRADIENT.soft}
      />
      <Rect
        x={2}
        y={14}
        width={52}
        height={8}
        rx={4}
        fill={ON_GRADIENT.strong}
      />
      <Rect
        x={2}
        y={118}
        width={52}
        height={8}
        rx={4}
        fill={ON_GRADIENT.strong}
      />
    </Svg>
  );
}
