/** A leaf's log-odds, or a sign with the value up to which the first branch is taken. */
export type Tree = number | [sign: string, most: number, within: Tree, beyond: Tree];

function oddsBy(tree: Tree, signs: Record<string, number>): number {
  if (typeof tree === 'number') return tree;
  const [sign, most, within, beyond] = tree;
  return oddsBy((signs[sign] ?? 0) <= most ? within : beyond, signs);
}

/** The chance that a candidate with these signs is an item which a careful parent would list. */
export function judge(signs: Record<string, number>, trees: Tree[]): number {
  return 1 / (1 + Math.exp(-trees.reduce<number>((sum, tree) => sum + oddsBy(tree, signs), 0)));
}
