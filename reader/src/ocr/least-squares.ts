/** Says that the sum of each unknown times its factor should be `value`. */
export interface Equation {
  terms: [unknown: number, factor: number][];
  value: number;
  weight: number;
}

export function errorOf({ terms, value }: Equation, solution: Float64Array): number {
  return terms.reduce((sum, [unknown, factor]) => sum + solution[unknown]! * factor, -value);
}

/** Weighted least squares by Gaussian elimination of the normal equations, which must determine every unknown. */
export function solve(equations: Equation[], count: number): Float64Array {
  const matrix = new Float64Array(count * count);
  const solution = new Float64Array(count);
  for (const { terms, value, weight } of equations) {
    for (const row of terms) {
      solution[row[0]]! += weight * row[1] * value;
      for (const column of terms) matrix[row[0] * count + column[0]]! += weight * row[1] * column[1];
    }
  }
  for (let pivot = 0; pivot < count; pivot++) {
    for (let row = pivot + 1; row < count; row++) {
      const ratio = matrix[pivot * count + row]! / matrix[pivot * count + pivot]!;
      if (ratio === 0) continue;
      for (let column = row; column < count; column++)
        matrix[row * count + column]! -= ratio * matrix[pivot * count + column]!;
      solution[row]! -= ratio * solution[pivot]!;
    }
  }
  for (let row = count - 1; row >= 0; row--) {
    for (let column = row + 1; column < count; column++)
      solution[row]! -= matrix[row * count + column]! * solution[column]!;
    solution[row]! /= matrix[row * count + row]!;
  }
  return solution;
}
