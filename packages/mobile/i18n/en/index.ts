import alerts from './alerts.json';
import auth from './auth.json';
import brokers from './brokers.json';
import chart from './chart.json';
import common from './common.json';
import conditions from './conditions.json';
import editorConsole from './console.json';
import diagnosis from './diagnosis.json';
import insights from './insights.json';
import markets from './markets.json';
import profile from './profile.json';
import research from './research.json';
import screens from './screens.json';
import stock from './stock.json';
import watchlist from './watchlist.json';

export const en = {
  alerts,
  auth,
  brokers,
  chart,
  common,
  conditions,
  console: editorConsole,
  diagnosis,
  insights,
  markets,
  profile,
  research,
  screens,
  stock,
  watchlist,
};
