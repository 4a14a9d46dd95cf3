import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from '@/theme';

/** Asks for a view to be kept in sight, until the result is called. */
type Keep = (view: View, focused: boolean) => () => void;

const Keeper = createContext<Keep | null>(null);
const wasFocused = new WeakSet<View>();

/** Keeps a field in sight, with its message, while it has the focus or an error. */
export function useKeptInSight(
  focused: boolean,
  error: string | undefined,
): RefObject<View | null> {
  const keep = useContext(Keeper);
  const field = useRef<View>(null);
  useEffect(() => {
    if (field.current && (focused || error))
      return keep?.(field.current, focused);
  }, [keep, focused, error]);
  return field;
}

/** Scrolls the focused field, or else the first wrong one, clear of the keyboard and the pinned bar. */
export function FormScroll({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const kept = useRef<View[]>([]);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  function reveal(): void {
    const [field] = kept.current;
    field?.measureInWindow((_x, top, _width, height) =>
      scroll.current
        ?.getNativeScrollRef()
        ?.measureInWindow((_left, frameTop, _across, frameHeight) => {
          const above = top - frameTop;
          const below = above + height + space.sm - frameHeight;
          const shift = Math.min(above, Math.max(below, 0));
          if (shift !== 0)
            scroll.current?.scrollTo({
              y: offset.current + shift,
              animated: false,
            });
        }),
    );
  }

  const keep: Keep = (view, focused) => {
    kept.current = focused ? [view, ...kept.current] : [...kept.current, view];
    // A field that was only left must not pull the page from under the next tap.
    if (focused || !wasFocused.has(view)) requestAnimationFrame(reveal);
    if (focused) wasFocused.add(view);
    else wasFocused.delete(view);
    return () => {
      kept.current = kept.current.filter((other) => other !== view);
    };
  };

  return (
    <Keeper value={keep}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={reveal}
        {...props}
      />
    </Keeper>
  );
}
