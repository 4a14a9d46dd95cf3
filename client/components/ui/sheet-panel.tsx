import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export interface SheetPanelProps {
  header: ReactElement;
  onDraggedDown: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Only phones drag a sheet, which keeps the gesture libraries out of the web build. */
export function SheetPanel({
  header,
  style,
  children,
}: SheetPanelProps): ReactElement {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
