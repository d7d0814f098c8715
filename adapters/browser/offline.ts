/** Has the browser keep the app's own files, so that it starts with no network. The build writes `sw.js`. */
export function keepForOffline(): void {
  if ('serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(console.error);
}
