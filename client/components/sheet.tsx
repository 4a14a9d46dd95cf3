import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '@/theme';
import { AfterPaint } from './after-paint';
import { confirmDiscard, ConfirmHost } from './confirm-dialog';
import { IconButton } from './icon-button';
import { SheetPanel } from './sheet-panel';
import { Column, Row } from './stack';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface Props {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  dirty,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  async function dismiss(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <AfterPaint>
          <SheetPanel
            onDraggedDown={dismiss}
            style={[styles.panel, { paddingBottom: insets.bottom }]}
            header={
              <Row style={styles.header}>
                <Column grow>
                  <Text variant="section">{title}</Text>
                </Column>
                <IconButton
                  variant="plain"
                  icon={X}
                  label="Close"
                  onPress={dismiss}
                />
              </Row>
            }
          >
            <ScrollView
              key={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetPanel>
        </AfterPaint>
      </KeyboardAvoidingView>
      <ConfirmHost />
      <ToastHost />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  content: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
