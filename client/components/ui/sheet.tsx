import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '@/theme';
import { AfterPaint } from './after-paint';
import { confirmDiscard, ConfirmHost } from './confirm-dialog';
import { FormScroll } from './form-scroll';
import { IconButton } from './icon-button';
import { Overlay, TapShield } from './overlay';
import { SheetPanel } from './sheet-panel';
import { Column, Row } from './stack';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface Props {
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  /** Keeps its full height, for content that shrinks as the user types. */
  tall?: boolean;
  /** Pinned under the title. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  dirty,
  tall,
  header,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  async function dismiss(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onRequestClose={dismiss}>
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
            style={[
              styles.panel,
              tall && styles.tall,
              { paddingBottom: insets.bottom },
            ]}
            header={
              <Row style={styles.header}>
                <Column grow>
                  <Text variant="section">{title}</Text>
                </Column>
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t`Close`}
                  onPress={dismiss}
                />
              </Row>
            }
          >
            {header ? <View style={styles.pinned}>{header}</View> : null}
            <FormScroll key={title} contentContainerStyle={styles.content}>
              {children}
            </FormScroll>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetPanel>
        </AfterPaint>
      </KeyboardAvoidingView>
      <TapShield key={title} />
      <ConfirmHost />
      <ToastHost />
    </Overlay>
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
  tall: { flexGrow: 1 },
  pinned: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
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
