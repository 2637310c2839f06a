const HEARD_WITHIN_MS = 1000;

/** The live region stands in index.html, since one that appears together with its text is not read. */
export function announce(message: string): void {
  const line = document.createElement('p');
  line.textContent = message;
  document.getElementById('announcements')?.append(line);
  setTimeout(() => line.remove(), HEARD_WITHIN_MS);
}
