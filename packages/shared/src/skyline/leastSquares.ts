/** Accumulates weighted linear equations, and solves their normal equations. */
export class LeastSquares {
  /** Row-major, with the right-hand side as the last column. Only the upper triangle is used. */
  private readonly matrix: number[];

  constructor(private readonly unknownCount: number) {
    this.matrix = new Array<number>(unknownCount * (unknownCount + 1)).fill(0);
  }

  /** Adds the equation `coefficients · unknowns = value`. */
  addEquation(coefficients: number[], value: number, weight: number): void {
    const { matrix, unknownCount } = this;
    for (let row = 0; row < unknownCount; row++) {
      const start = row * (unknownCount + 1);
      const factor = weight * coefficients[row]!;
      for (let column = row; column < unknownCount; column++) {
        matrix[start + column]! += factor * coefficients[column]!;
      }
      matrix[start + unknownCount]! += factor * value;
    }
  }

  /** Adds the equation `unknowns[index] = value`. */
  addPrior(index: number, value: number, weight: number): void {
    const start = index * (this.unknownCount + 1);
    this.matrix[start + index]! += weight;
    this.matrix[start + this.unknownCount]! += weight * value;
  }

  /** Eliminates in place, so it can be called once. Every unknown must be constrained. */
  solveUnknowns(): number[] {
    const { matrix, unknownCount } = this;
    const stride = unknownCount + 1;
    for (let pivot = 0; pivot < unknownCount; pivot++) {
      for (let row = pivot + 1; row < unknownCount; row++) {
        const factor = matrix[pivot * stride + row]! / matrix[pivot * stride + pivot]!;
        for (let column = row; column < stride; column++) {
          matrix[row * stride + column]! -= factor * matrix[pivot * stride + column]!;
        }
      }
    }

    const unknowns = new Array<number>(unknownCount).fill(0);
    for (let row = unknownCount - 1; row >= 0; row--) {
      let value = matrix[row * stride + unknownCount]!;
      for (let column = row + 1; column < unknownCount; column++) {
        value -= matrix[row * stride + column]! * unknowns[column]!;
      }
      unknowns[row] = value / matrix[row * stride + row]!;
    }
    return unknowns;
  }
}
