import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the exported app. scripts/buildDesktop.ts defines it. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];

clientsClaim();
precacheAndRoute(PRECACHE_ENTRIES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
