import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { passToastOn, type ToastAction } from '@/services/toast';
import { radius, size, space, themedStyles } from '@/theme';
import { Button } from './button';
import { IconTile } from './icon-tile';
import { Column } from './stack';
import { Text } from './text';

type Params = ToastConfigParams<{ action?: ToastAction }>;

const BELOW_TITLE_ROW = size.target + 2 * space.md;

const LOOKS = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'danger' },
  info: { icon: Bell, tone: 'accent' },
} as const;

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
  hide,
  props,
}: Params): ReactElement | null {
  const styles = useStyles();
  if (!isVisible) return null;
  const { action } = props;
  return (
    <View role="alert" style={styles.toast}>
      <View style={styles.message}>
        <IconTile {...LOOKS[type as keyof typeof LOOKS]} size={32} />
        <Column grow>
          <Text variant="label" color="strong">
            {text1}
          </Text>
          {Boolean(text2) && <Text variant="small">{text2}</Text>}
        </Column>
      </View>
      {action && (
        <Button
          compact
          variant="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const card = (params: Params): ReactElement => <ToastCard {...params} />;
const CARDS = { success: card, error: card, info: card };

export function ToastHost(): ReactElement {
  useEffect(() => passToastOn, []);
  return (
    <Toast
      config={CARDS}
      topOffset={useSafeAreaInsets().top + BELOW_TITLE_ROW}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    width: '92%',
    pointerEvents: 'box-none',
    maxWidth: 480,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  message: {
    // What lies under it can still be tapped.
    pointerEvents: 'none',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    paddingVertical: space.sm,
  },
}));
