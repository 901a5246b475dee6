import { solveByPriority, type Equation } from './linearSystem';

function createEquation(coefficients: number[], value: number): Equation {
  return { terms: new Map(coefficients.entries()), value };
}

it('solves independent equations', () => {
  expect(solveByPriority([createEquation([1, 1], 10), createEquation([1, -1], 4)], 2)).toEqual([7, 3]);
});

it('skips an equation that contradicts earlier ones', () => {
  const equations = [createEquation([1, 0], 2), createEquation([2, 0], 9), createEquation([1, 1], 5)];
  expect(solveByPriority(equations, 2)).toEqual([2, 3]);
});

it('skips an equation that only a disproportionate move would satisfy', () => {
  expect(solveByPriority([createEquation([1, 0], 2), createEquation([1, 0.01], 3)], 2)).toEqual([2, 0]);
});
