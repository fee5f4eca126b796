/* global SHELL */
// Keeps the app's own files, listed by scripts/build-web.mjs. No request to the API is answered or stored here.
import { addRoute, precache, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** A proxy in front of a stopped server answers with a page of its own. */
const refusingErrorPages = {
  fetchDidSucceed: ({ response }) => (response.status < 500 ? response : Promise.reject(new Error('Server down'))),
};

// The page comes from the server whenever it answers, so a new build shows on the very next visit.
const page = new NetworkOnly({
  networkTimeoutSeconds: 4,
  plugins: [refusingErrorPages, new PrecacheFallbackPlugin({ fallbackURL: 'index.html' })],
});
registerRoute(new NavigationRoute(page));

precache(SHELL);
// The app asks for its folder to learn of a new build, so that must not be answered from here.
addRoute({ directoryIndex: '' });
void self.skipWaiting();
