import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { dot, type CrossSection } from './cross-section';
import { FACTORS } from './factors';

/** The penalty, as a share of a factor's own variance. Results barely move between 0.01 and 2. */
const PENALTY = 0.1;
const RANK_VARIANCE = 1 / 12;
const WIDTH = FACTORS.length;

/** The lower triangle of XᵀX for one day's liquid stocks. Both horizons learn from the same one. */
export function productsOf({ ranks, liquid }: CrossSection): Float64Array {
  const products = new Float64Array(WIDTH * WIDTH);
  for (let one = 0; one < WIDTH; one++) {
    if (dot(ranks[one], ranks[one], liquid) === 0) continue;
    for (let other = 0; other <= one; other++) products[one * WIDTH + other] = dot(ranks[one], ranks[other], liquid);
  }
  return products;
}

/** A ridge regression of return ranks on factor ranks. It keeps only sums, so a refit costs the same on any history. */
export class Ridge {
  private readonly products = new Float64Array(WIDTH * WIDTH);
  private readonly payoffs = new Float64Array(WIDTH);
  private cases = 0;

  learn({ ranks, liquid }: CrossSection, products: Float64Array, outcomeRanks: Float64Array): void {
    for (let cell = 0; cell < products.length; cell++) this.products[cell] += products[cell];
    for (let factor = 0; factor < WIDTH; factor++) this.payoffs[factor] += dot(ranks[factor], outcomeRanks, liquid);
    this.cases += liquid;
  }

  /** A weight for every factor, of which only the first `used` may differ from zero. */
  fit(used: number): number[] {
    const system = new Matrix(used, used);
    for (let one = 0; one < used; one++) {
      for (let other = 0; other < one; other++) {
        const product = this.products[one * WIDTH + other];
        system.set(one, other, product).set(other, one, product);
      }
      system.set(one, one, this.products[one * WIDTH + one] + PENALTY * RANK_VARIANCE * this.cases);
    }
    const weights = new CholeskyDecomposition(system).solve(Matrix.columnVector(this.payoffs.subarray(0, used)));
    return FACTORS.map((_, factor) => (factor < used ? weights.get(factor, 0) : 0));
  }
}
