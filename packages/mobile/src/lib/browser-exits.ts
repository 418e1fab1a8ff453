/**
 * Guards the two ways out of a page that the router never hears of in time: closing or reloading
 * the tab, and the browser's own Back button. Returns how to stop.
 */
export function guardBrowserExits(
  isOnScreen: () => boolean,
  mayLeave: () => Promise<boolean>,
): () => void {
  const guard = new AbortController();
  const { signal } = guard;

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers have no Navigation API, and no other way to hold Back.
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      const isBackOrForward = event.navigationType === 'traverse' && event.userInitiated;
      if (!isBackOrForward || !event.cancelable || !isOnScreen()) return;
      event.preventDefault();
      const { key } = event.destination;
      void mayLeave().then((agreed) => agreed && window.navigation.traverseTo(key));
    },
    { signal },
  );

  return () => guard.abort();
}
