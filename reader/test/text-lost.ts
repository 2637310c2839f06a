const fold = (text: string): string => text.normalize('NFKC').toLowerCase();

/** The share of the printed runs of three letters or digits that a search of the text read would miss. */
export function textLost(notices: { printed: string; read: string }[]): number {
  const found = notices.flatMap(({ printed, read }) => {
    const haystack = fold(read).replace(/\s+/g, '');
    return (fold(printed).match(/[\p{L}\p{N}]{3,}/gu) ?? []).flatMap((word) => {
      const letters = [...word];
      return letters.slice(2).map((_, at) => haystack.includes(letters.slice(at, at + 3).join('')));
    });
  });
  return found.filter((one) => !one).length / found.length;
}
