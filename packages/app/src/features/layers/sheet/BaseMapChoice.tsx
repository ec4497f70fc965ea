import { BASE_MAP_NAMES, type BaseMapId } from '@wildland/core/tiles/baseMaps';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { NightFilter } from '../../../ui/NightFilter';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { createStyles, useThemeName } from '../../../ui/useTheme';
import { BASE_MAP_THUMBNAILS } from './baseMapThumbnails';

interface BaseMapChoiceProps {
  baseMapId: BaseMapId;
  columnCount: 2 | 3;
  isSelected: boolean;
  isLocked: boolean;
  /** A second line under the name. */
  detail?: string;
  onPress: () => void;
}

export function BaseMapChoice({
  baseMapId,
  columnCount,
  isSelected,
  isLocked,
  detail,
  onPress,
}: BaseMapChoiceProps): ReactNode {
  const styles = useStyles();
  const isNightRed = useThemeName() === 'nightRed';
  const { name, publisher } = BASE_MAP_NAMES[baseMapId];
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${publisher}${isLocked ? ', locked' : ''}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={{ width: columnCount === 2 ? '50%' : '33.33%' }}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <NightFilter style={styles.thumbnail}>
          <Image
            source={BASE_MAP_THUMBNAILS[baseMapId]}
            style={[styles.image, isNightRed && styles.dimmed]}
          />
        </NightFilter>
        {(isLocked || isSelected) && (
          <View style={[styles.mark, isSelected && styles.selectedMark]}>
            <Icon
              icon={isSelected ? Check : Lock}
              color={isSelected ? 'onPrimary' : 'onBanner'}
              size={14}
            />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="label" color={isSelected ? 'primary' : 'text'}>
          {name}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.tile + 5 },
  selectedFrame: { borderColor: colors.primary },
  thumbnail: { borderRadius: RADIUS.tile, overflow: 'hidden', backgroundColor: colors.background },
  image: { width: '100%', height: 74 },
  dimmed: { opacity: 0.35 },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.banner,
  },
  selectedMark: { backgroundColor: colors.primary },
  caption: { paddingHorizontal: SPACING.xs },
}));
