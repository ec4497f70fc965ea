import { useEffect, type ReactNode } from 'react';
import { joinDetails } from '../../../ui/joinDetails';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { ModalSheet } from '../../../ui/ModalSheet';
import type { NoticeEntry } from './NoticeStore';

interface NoticeSheetProps {
  notices: NoticeEntry[];
  /** Also called when the last notice ends. */
  onClose: () => void;
}

export function NoticeSheet({ notices, onClose }: NoticeSheetProps): ReactNode {
  useEffect(() => {
    if (notices.length === 0) onClose();
  }, [notices, onClose]);

  return (
    <ModalSheet title="Notices" onClose={onClose}>
      <ListGroup>
        {notices.map(({ id, content: { icon, message, detail, action } }) =>
          action ? (
            <ListRow
              key={id}
              icon={icon}
              title={message}
              subtitle={joinDetails(detail, action.label)}
              subtitleColor="primary"
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ) : (
            <ListRow key={id} icon={icon} title={message} subtitle={detail} />
          ),
        )}
      </ListGroup>
    </ModalSheet>
  );
}
