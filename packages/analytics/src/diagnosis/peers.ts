import type { CrossSection } from './cross-section';
import { placeOf, YEAR_BARS } from './factors';
import type { Panel } from './panel';

const PEERS = 8;
const [VOLATILITY, TURNOVER] = ['volatility', 'turnover'].map(placeOf);

/** Ranks differ by at most 1 each, so these put the same sector first, and a year of scores before that. */
const OTHER_SECTOR = 2;
const SHORT_RECORD = 4;

/** Finds the stocks most like a given one. Each is remembered as it last traded, so that the delisted stay in. */
export function createPeerFinder({ stocks }: Panel) {
  const traits = stocks.map(({ symbol, sector }) => ({ symbol, sector, volatility: 0, turnover: 0, days: 0 }));

  return {
    observe({ stocks: places, ranks }: CrossSection): void {
      places.forEach((place, row) => {
        const stock = traits[place];
        stock.volatility = ranks[VOLATILITY][row];
        stock.turnover = ranks[TURNOVER][row];
        stock.days++;
      });
    },

    peersOf(place: number): string[] {
      const own = traits[place];
      const nearest: { symbol: string; distance: number }[] = [];
      for (const other of traits) {
        if (other === own || other.days === 0) continue;
        const distance =
          Math.abs(other.volatility - own.volatility) +
          Math.abs(other.turnover - own.turnover) +
          (other.sector === own.sector ? 0 : OTHER_SECTOR) +
          (other.days < YEAR_BARS ? SHORT_RECORD : 0);
        if (nearest.length === PEERS && distance >= nearest[PEERS - 1].distance) continue;
        nearest.push({ symbol: other.symbol, distance });
        nearest.sort((one, next) => one.distance - next.distance).splice(PEERS);
      }
      return nearest.map(({ symbol }) => symbol);
    },
  };
}
