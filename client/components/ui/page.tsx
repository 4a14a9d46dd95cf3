import { t } from '@lingui/core/macro';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, size, space, themedStyles } from '@/theme';
import { AfterPaint } from './after-paint';
import { FormScroll } from './form-scroll';
import { IconButton } from './icon-button';
import { OfflineBanner } from './offline-banner';
import { usePullToRefresh } from './pull-to-refresh';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  title?: string;
  subtitle?: string;
  /** Replaces going back a screen; null hides the arrow. Tabs have none. */
  onBack?: (() => void) | null;
  /** Round buttons to the right of the title. */
  action?: ReactNode;
  /** Pinned under the title, such as a search field or segments. */
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a map, which then fills the page with no gutters. */
  scroll?: boolean;
  /** Fills a wide window, in place of a centred column. */
  fullWidth?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** A name of more characters than this is set smaller, so that it can be read whole. */
const LONG_TITLE = 28;

export function Page({
  title,
  subtitle,
  onBack,
  action,
  header,
  footer,
  scroll = true,
  fullWidth,
  scrollRef,
  onRefresh,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(onRefresh);
  const usualBack =
    !inTabs && navigation?.canGoBack() ? navigation.goBack : null;
  const goBack = onBack === undefined ? usualBack : onBack;
  const longTitle = (title ?? '').length > LONG_TITLE;
  const width = fullWidth && styles.fullWidth;
  const bottom = inTabs ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <OfflineBanner />
      <View style={[styles.header, width]}>
        <Row style={Boolean(title) && styles.titleRow}>
          {goBack && (
            <IconButton icon={ArrowLeft} label={t`Back`} onPress={goBack} />
          )}
          <Column grow>
            {Boolean(title) && (
              <Text
                variant="title"
                numberOfLines={Math.min(
                  title?.split(' ').length ?? 1,
                  longTitle ? 3 : 2,
                )}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
                style={[
                  goBack && styles.innerTitle,
                  longTitle && styles.longTitle,
                ]}
              >
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text variant="small" numberOfLines={goBack ? 1 : 2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {action ? <Row gap="sm">{action}</Row> : null}
        </Row>
        {header}
      </View>
      <AfterPaint>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              width,
              !footer && { paddingBottom: space.xl + bottom },
            ]}
          >
            {children}
          </FormScroll>
        ) : (
          <View
            style={[styles.fill, width, !footer && { paddingBottom: bottom }]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View style={[styles.footerBar, { paddingBottom: bottom }]}>
            <View style={[styles.footer, width]}>{footer}</View>
          </View>
        ) : null}
      </AfterPaint>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    ...column,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  titleRow: { minHeight: size.target },
  innerTitle: { fontSize: 20, lineHeight: 26 },
  longTitle: { fontSize: 16, lineHeight: 20 },
  content: {
    ...column,
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  fill: { ...column, flex: 1 },
  fullWidth: { maxWidth: '100%' },
  footerBar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  footer: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
}));
