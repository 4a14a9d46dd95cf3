import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SheetPanelProps } from './sheet-panel';

const DISMISSING_DRAG = 96;

/** Slides in, and follows a drag on its header. */
export function SheetPanel({
  header,
  onDraggedDown,
  style,
  children,
}: SheetPanelProps): ReactElement {
  const drop = useSharedValue(useWindowDimensions().height);
  useEffect(() => drop.set(withTiming(0)), [drop]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withTiming(0));
      if (translationY > DISMISSING_DRAG) onDraggedDown();
    });
  return (
    <Animated.View style={[style, position]}>
      {/* A modal is a window of its own, so it needs its own gesture root. */}
      <GestureHandlerRootView style={{ flexGrow: 0 }}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{header}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}
