export { RecentlyDeletedScreen as default } from '../src/features/sync/history/RecentlyDeletedScreen';
