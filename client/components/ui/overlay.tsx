import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';

/** A second tap comes within this long of the first. */
const DOUBLE_TAP_MS = 450;

/** Covers its parent for a moment, so that a double tap cannot press what has just come under the finger. */
export function TapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const lowering = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(lowering);
  }, []);
  return isUp ? (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

type Close = () => void;

/** Takes over the closing of the modal around it, until the result is called. */
const OpenModal = createContext<((close: Close) => () => void) | null>(null);

interface Props {
  label: string;
  /** For Android's Back and a keyboard's Escape. */
  onRequestClose: Close;
  children: ReactNode;
}

/** Covers the screen. A second modal can freeze iOS, so one overlay inside another shares its modal. */
export function Overlay({
  label,
  onRequestClose,
  children,
}: Props): ReactElement {
  const joinOuter = useContext(OpenModal);
  const inner = useRef<Close[]>([]);
  const close = useEffectEvent(onRequestClose);
  useEffect(() => joinOuter?.(() => close()), [joinOuter]);
  const join = useCallback((closeInner: Close) => {
    inner.current = [...inner.current, closeInner];
    return () => {
      inner.current = inner.current.filter((other) => other !== closeInner);
    };
  }, []);

  const content = (
    <>
      {children}
      <TapShield />
    </>
  );
  if (joinOuter)
    return (
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        {content}
      </View>
    );
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={label}
      onRequestClose={() => (inner.current.at(-1) ?? onRequestClose)()}
    >
      <OpenModal value={join}>{content}</OpenModal>
    </Modal>
  );
}
