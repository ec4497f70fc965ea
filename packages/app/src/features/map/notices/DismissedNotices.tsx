import { formatCount } from '@wildland/core/units/quantities';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../../../ui/Icon';
import { getFloatingShadow, RADIUS, SPACING, TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { createStyles } from '../../../ui/useTheme';
import { useMap } from '../useMap';
import { NoticeSheet } from './NoticeSheet';

/** Once every notice has been dismissed, keeps an icon for each on the map. */
export function DismissedNotices(): ReactNode {
  const styles = useStyles();
  const { notices } = useStore(useMap().notices.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {notices.length > 0 && notices.every(({ isDismissed }) => isDismissed) && (
        <Touchable
          aria-label={formatCount(notices.length, 'notice')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          {notices.map(({ id, content }) => (
            <Icon key={id} icon={content.icon} color="accent" size={20} />
          ))}
        </Touchable>
      )}
      {isSheetOpen && <NoticeSheet notices={notices} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    height: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.banner,
    boxShadow: getFloatingShadow(colors),
  },
}));
