import { expect, test } from 'vitest';
import type { IconComponent } from '../../../ui/Icon';
import { NoticeStore } from './NoticeStore';

const icon = {} as IconComponent;

function createStoreWithTwoNotices() {
  const store = new NoticeStore();
  store.setNotice('maps', { icon, message: '2 new PDF maps' });
  store.setNotice('download', { icon, message: 'Downloading maps', detail: '10%' });
  const getShownIds = () =>
    store.state.getState().notices.flatMap(({ id, isDismissed }) => (isDismissed ? [] : id));
  return { store, getShownIds };
}

test('lists the newest notice first', () => {
  expect(createStoreWithTwoNotices().getShownIds()).toEqual(['download', 'maps']);
});

test('dismisses a notice that becomes collapsed', () => {
  const { store, getShownIds } = createStoreWithTwoNotices();
  store.setNotice('readiness', { icon, message: 'Not ready offline' });

  store.setNotice('readiness', { icon, message: 'Not ready offline', isCollapsed: true });

  expect(getShownIds()).toEqual(['download', 'maps']);
});

test('lists a low-priority notice last', () => {
  const { store, getShownIds } = createStoreWithTwoNotices();

  store.setNotice('readiness', { icon, message: 'Not ready offline', isLowPriority: true });

  expect(getShownIds()).toEqual(['download', 'maps', 'readiness']);
});

test('a notice stays dismissed when only its detail changes', () => {
  const { store, getShownIds } = createStoreWithTwoNotices();
  store.dismissNotice('download');

  store.setNotice('download', { icon, message: 'Downloading maps', detail: '20%' });

  expect(getShownIds()).toEqual(['maps']);
});

test('a dismissed notice returns to the top when its message changes', () => {
  const { store, getShownIds } = createStoreWithTwoNotices();
  store.dismissNotice('maps');

  store.setNotice('maps', { icon, message: '3 new PDF maps' });

  expect(getShownIds()).toEqual(['maps', 'download']);
});
