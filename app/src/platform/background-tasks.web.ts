/** In a browser the server pushes the reminders, and the service worker shows them. */
export function defineBackgroundTasks(): void {}
