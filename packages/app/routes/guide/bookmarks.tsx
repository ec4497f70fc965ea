export { BookmarksScreen as default } from '../../src/features/guide/BookmarksScreen';
