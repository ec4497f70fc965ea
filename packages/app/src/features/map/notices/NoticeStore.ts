import { createStore } from 'zustand/vanilla';
import type { BannerProps } from '../../../ui/Banner';
import type { IconComponent } from '../../../ui/Icon';

export interface NoticeContent extends BannerProps {
  icon: IconComponent;
  /** Lists the notice last instead of first. */
  isLowPriority?: boolean;
  /** Dismisses the notice, which leaves only its icon. */
  isCollapsed?: boolean;
}

export interface NoticeEntry {
  id: string;
  content: NoticeContent;
  isDismissed: boolean;
}

/** The conditions that the map reports, newest first. A dismissed one stays until it is removed. */
export class NoticeStore {
  readonly state = createStore<{ notices: NoticeEntry[] }>(() => ({ notices: [] }));

  /** A notice keeps its order and its dismissal while its message is unchanged. */
  setNotice(id: string, content: NoticeContent): void {
    const { notices } = this.state.getState();
    if (notices.some((notice) => notice.id === id && notice.content.message === content.message)) {
      this.updateNotice(id, { content, ...(content.isCollapsed && { isDismissed: true }) });
      return;
    }
    const otherNotices = notices.filter((notice) => notice.id !== id);
    const entry = { id, content, isDismissed: content.isCollapsed ?? false };
    this.state.setState({
      notices: content.isLowPriority ? [...otherNotices, entry] : [entry, ...otherNotices],
    });
  }

  dismissNotice(id: string): void {
    this.updateNotice(id, { isDismissed: true });
  }

  removeNotice(id: string): void {
    this.state.setState(({ notices }) => ({
      notices: notices.filter((notice) => notice.id !== id),
    }));
  }

  private updateNotice(id: string, changes: Partial<NoticeEntry>): void {
    this.state.setState(({ notices }) => ({
      notices: notices.map((notice) => (notice.id === id ? { ...notice, ...changes } : notice)),
    }));
  }
}
