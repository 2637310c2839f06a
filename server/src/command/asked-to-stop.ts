/** npm runs these through a shell, which dies of a signal without passing it on. */
const RUN_BY_NPM = ['start', 'dev', 'npx'];
const WATCH_MS = 100;

/** Later signals mean nothing: the terminal and npm both send a Ctrl-C. */
export function askedToStop(parent: number): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    if (!RUN_BY_NPM.includes(process.env.npm_lifecycle_event ?? '')) return;
    setInterval(() => process.ppid !== parent && resolve(null), WATCH_MS).unref();
  });
}
