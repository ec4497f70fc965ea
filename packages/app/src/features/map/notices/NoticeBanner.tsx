import { formatCount } from '@wildland/core/units/quantities';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import { Icon } from '../../../ui/Icon';
import { joinDetails } from '../../../ui/joinDetails';
import { FLOATING_SHADOW, RADIUS, SPACING, TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { createStyles } from '../../../ui/useTheme';
import { useMap } from '../useMap';
import { NoticeSheet } from './NoticeSheet';

/** The newest notice that has not been dismissed or, without one, an icon for each that has. */
export function NoticeBanner(): ReactNode {
  const styles = useStyles();
  const store = useMap().notices;
  const notices = useStore(store.state, (state) => state.notices);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  if (notices.length === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }
  const shownNotice = notices.find(({ isDismissed }) => !isDismissed);
  const otherCount = notices.length - 1;
  return (
    <>
      {shownNotice ? (
        <Banner
          {...shownNotice.content}
          detail={joinDetails(shownNotice.content.detail, otherCount > 0 && `${otherCount} more`)}
          onPress={openSheet}
          onClose={() => store.dismissNotice(shownNotice.id)}
        />
      ) : (
        <Touchable
          aria-label={formatCount(notices.length, 'notice')}
          onPress={openSheet}
          style={styles.icons}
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
  icons: {
    height: TARGET_SIZE.minimum,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.banner,
    boxShadow: FLOATING_SHADOW,
  },
}));
