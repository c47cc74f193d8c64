import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { dot, type CrossSection } from './cross-section';
import { FACTORS } from './factors';
import { PRICE_TERM_COUNT, TERMS } from './terms';

/** The penalty, as a share of a factor's own variance. Results barely move between 0.1 and 1.5. */
const PENALTY = 0.5;
const RANK_VARIANCE = 1 / 12;
const WIDTH = TERMS.length;
const FACTOR_OF = Int32Array.from(TERMS, ({ factor }) => factor);

/** The product of each pair of factors. This is most of the model's arithmetic, so one pass serves four pairs. */
function factorProducts(ranks: Float64Array[], rows: number): Float64Array {
  const count = ranks.length;
  const products = new Float64Array(count * count);
  for (let one = 0; one < count; one++) {
    const own = ranks[one];
    if (dot(own, own, rows) === 0) continue;
    for (let first = 0; first <= one; first += 4) {
      const [a, b = a, c = a, d = a] = ranks.slice(first, first + 4);
      let [withA, withB, withC, withD] = [0, 0, 0, 0];
      for (let row = 0; row < rows; row++) {
        const rank = own[row];
        withA += rank * a[row];
        withB += rank * b[row];
        withC += rank * c[row];
        withD += rank * d[row];
      }
      const sums = [withA, withB, withC, withD];
      for (let other = first; other <= Math.min(one, first + 3); other++) {
        products[one * count + other] = products[other * count + one] = sums[other - first];
      }
    }
  }
  return products;
}

/** The lower triangle of XᵀX for one day's liquid stocks. Both horizons learn from the same one. */
export function productsOf({ ranks, scales, liquid }: CrossSection): Float64Array {
  const count = ranks.length;
  const ofFactors = factorProducts(ranks, liquid);
  const products = new Float64Array(WIDTH * WIDTH);
  for (let one = 0; one < WIDTH; one++) {
    for (let other = 0; other <= one; other++) {
      products[one * WIDTH + other] =
        scales[one] * scales[other] * ofFactors[FACTOR_OF[one] * count + FACTOR_OF[other]];
    }
  }
  return products;
}

/** A ridge regression of return ranks on factor ranks. It keeps only sums, so a refit costs the same on any history. */
export class Ridge {
  private readonly products = new Float64Array(WIDTH * WIDTH);
  private readonly payoffs = new Float64Array(WIDTH);
  private cases = 0;

  learn({ ranks, scales, liquid }: CrossSection, products: Float64Array, outcomeRanks: Float64Array): void {
    for (let cell = 0; cell < products.length; cell++) this.products[cell] += products[cell];
    const payoffs = ranks.map((ofFactor) => dot(ofFactor, outcomeRanks, liquid));
    for (let term = 0; term < WIDTH; term++) this.payoffs[term] += scales[term] * payoffs[FACTOR_OF[term]];
    this.cases += liquid;
  }

  /** The weight of each factor in the market of the section's day. */
  fit({ scales }: CrossSection, withFundamentals: boolean): number[] {
    const used = withFundamentals ? WIDTH : PRICE_TERM_COUNT;
    const system = new Matrix(used, used);
    for (let one = 0; one < used; one++) {
      for (let other = 0; other < one; other++) {
        const product = this.products[one * WIDTH + other];
        system.set(one, other, product).set(other, one, product);
      }
      system.set(one, one, this.products[one * WIDTH + one] + PENALTY * RANK_VARIANCE * this.cases);
    }
    const solution = new CholeskyDecomposition(system).solve(Matrix.columnVector(this.payoffs.subarray(0, used)));

    const weights = FACTORS.map(() => 0);
    for (let term = 0; term < used; term++) weights[FACTOR_OF[term]] += scales[term] * solution.get(term, 0);
    return weights;
  }
}
