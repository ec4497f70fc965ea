import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useMap, useMapState } from '../useMap';
import { NoticeSheet } from './NoticeSheet';

function NextNotices({ messages: [message, ...otherMessages] }: { messages: string[] }): ReactNode {
  if (message === undefined) return null;
  return (
    <Row gap="sm">
      <Text variant="caption" color="onBanner" numberOfLines={1}>
        {message}
      </Text>
      {otherMessages.length > 0 && (
        <Text variant="caption" color="accent" style={{ flexShrink: 0 }}>
          +{otherMessages.length} more
        </Text>
      )}
    </Row>
  );
}

/** The newest notice that has not been dismissed, above a preview of the next. A press lists all. */
export function NoticeBanner(): ReactNode {
  const store = useMap().notices;
  const { notices } = useStore(store.state);
  const hasPanel = useMapState(({ panel }) => panel !== null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // An action would interrupt the work in a panel, so its notice waits until that closes.
  const [notice, ...nextNotices] = notices.filter(
    ({ isDismissed, content }) => !isDismissed && !(hasPanel && content.action),
  );
  return (
    <>
      {notice && (
        <Banner
          {...notice.content}
          footer={<NextNotices messages={nextNotices.map(({ content }) => content.message)} />}
          onPress={() => setIsSheetOpen(true)}
          onClose={() => store.dismissNotice(notice.id)}
        />
      )}
      {isSheetOpen && <NoticeSheet notices={notices} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
