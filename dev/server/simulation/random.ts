import { hash } from 'node:crypto';
import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  uniform(least?: number, most?: number): number;
  normal(): number;
  chance(probability: number): boolean;
}

/** A stream of random numbers that is the same whenever its key is. */
export function randomFor(...key: (string | number)[]): Random {
  const source = randomLcg(parseInt(hash('sha1', key.join('/')).slice(0, 8), 16));
  return {
    uniform: (least = 0, most = 1) => least + source() * (most - least),
    normal: randomNormal.source(source)(),
    chance: (probability) => source() < probability,
  };
}
