import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { radius, size, space, themedStyles, useTheme } from '@/theme';
import { Text } from '@/components/ui/text';
import type { Cluster } from './clusters';

interface Props {
  cluster: Cluster;
  chosen: boolean;
  onPress: () => void;
}

export function ClusterMarker({
  cluster,
  chosen,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const filled = chosen || cluster.ids.length > 1;
  const color = filled ? colors.onAccent : colors.accent;
  return (
    <Marker
      coordinate={{ latitude: cluster.lat, longitude: cluster.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={chosen ? 1 : 0}
      accessibilityRole="button"
      accessibilityLabel={cluster.label}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} style={styles.target}>
        <View
          style={[
            styles.pill,
            filled && styles.filled,
            chosen && styles.chosen,
          ]}
        >
          {cluster.caption ? (
            <Text variant="caption" narrow style={{ color }}>
              {cluster.caption}
            </Text>
          ) : (
            <Scissors size={16} color={color} />
          )}
        </View>
      </View>
    </Marker>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minWidth: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.card, backgroundColor: colors.accent },
  chosen: { backgroundColor: colors.strong },
}));
