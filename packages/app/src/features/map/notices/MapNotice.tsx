import { useId, useLayoutEffect, type ReactNode } from 'react';
import { useMap } from '../useMap';
import type { NoticeContent } from './NoticeStore';

/** Reports a condition in the map's notice banner while the component is mounted. */
export function MapNotice(content: NoticeContent): ReactNode {
  const { notices } = useMap();
  const id = useId();
  useLayoutEffect(() => notices.setNotice(id, content), [notices, id, content]);
  useLayoutEffect(() => () => notices.removeNotice(id), [notices, id]);
  return null;
}
