import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the exported app. scripts/buildDesktop.ts defines it. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];

/** The pages that the server renders: after a payment, and on the way to the phone app. */
const SERVER_PAGE_PATTERNS = [/^\/billing\/return\//, /^\/open$/];

clientsClaim();
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: SERVER_PAGE_PATTERNS }),
);
