/** The sum of `coefficient * unknown` over `terms` equals `value`. The keys are the unknowns' indexes. */
export interface Equation {
  terms: Map<number, number>;
  value: number;
}

/**
 * An equation whose coefficients all reduce below this is treated as already decided. Satisfying it would
 * amplify its error more than sixfold: for walls, a large move to fix a small difference.
 */
const MIN_PIVOT = 0.15;
const NEGLIGIBLE_COEFFICIENT = 1e-12;

/** Substitutes `definitions`, each of the form `unknown + terms = value`, until no defined unknown is left. */
function reduceEquation(equation: Equation, definitions: ReadonlyMap<number, Equation>): Equation {
  const terms = new Map(equation.terms);
  let { value } = equation;
  const pendingUnknowns = [...terms.keys()];
  for (const unknown of pendingUnknowns) {
    const definition = definitions.get(unknown);
    const coefficient = terms.get(unknown);
    if (!definition || coefficient === undefined) continue;
    terms.delete(unknown);
    if (Math.abs(coefficient) < NEGLIGIBLE_COEFFICIENT) continue;
    value -= coefficient * definition.value;
    definition.terms.forEach((factor, other) => {
      terms.set(other, (terms.get(other) ?? 0) - coefficient * factor);
      pendingUnknowns.push(other);
    });
  }
  return { terms, value };
}

/**
 * Gaussian elimination in priority order: an equation that the earlier ones have already decided is
 * skipped, whether or not it agrees with them. Undetermined unknowns are 0.
 */
export function solveByPriority(equations: readonly Equation[], unknownCount: number): number[] {
  const definitions = new Map<number, Equation>();
  for (const equation of equations) {
    const { terms, value } = reduceEquation(equation, definitions);
    let pivot: [unknown: number, coefficient: number] | undefined;
    for (const term of terms) if (Math.abs(term[1]) > Math.abs(pivot?.[1] ?? MIN_PIVOT)) pivot = term;
    if (!pivot) continue;
    const [unknown, coefficient] = pivot;
    terms.delete(unknown);
    terms.forEach((factor, other) => terms.set(other, factor / coefficient));
    definitions.set(unknown, { terms, value: value / coefficient });
  }

  const solution = new Array<number>(unknownCount).fill(0);
  for (const [unknown, { terms, value }] of [...definitions].reverse()) {
    solution[unknown] = value;
    terms.forEach((factor, other) => (solution[unknown] -= factor * solution[other]));
  }
  return solution;
}
