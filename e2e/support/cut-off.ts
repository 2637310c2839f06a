/** Runs in the page. Names each piece of text that cannot be read whole, however one scrolls. */
export function textThatIsCutOff() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const SLACK = 2;

  function isCutOff(box, element) {
    let [freeAcross, freeDown] = [false, false];
    for (let holder = element; holder; holder = holder.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(holder);
      if (display === 'inline' || display === 'contents') continue;
      freeAcross ||= overflowX === 'auto';
      freeDown ||= overflowY === 'auto';
      const edge = holder.getBoundingClientRect();
      if (!freeAcross && (box.left < edge.left - SLACK || box.right > edge.right + SLACK)) return true;
      // A font's box may be taller than its line, so the middle of the first and last lines stand for them.
      const inset = Number.parseFloat(getComputedStyle(element).fontSize) / 2;
      const confines = overflowY === 'hidden' || holder.matches('button, [role=checkbox], [role=radio], [role=link]');
      if (confines && !freeDown && (box.top + inset < edge.top || box.bottom - inset > edge.bottom)) return true;
      if (holder === root) break;
    }
    return false;
  }

  const cutOff = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const unseen =
      element.closest('[aria-hidden=true], #announcements') || !element.checkVisibility({ opacityProperty: true });
    if (unseen || !node.data.trim()) continue;
    // Spaces at the end of a line hang outside it, so each word is measured alone.
    const cut = [...node.data.matchAll(/\S+/g)].some(({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return isCutOff(range.getBoundingClientRect(), element);
    });
    if (cut) cutOff.push(node.data.slice(0, 40));
  }
  return cutOff;
}
