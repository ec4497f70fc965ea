export { RootLayout as default } from '../src/features/shell/RootLayout';

/** Keeps the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
