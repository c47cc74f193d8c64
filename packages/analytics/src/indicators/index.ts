export { CATALOGUE, findDeclaration } from './catalogue';
export type { Declaration } from './declaration';
export { describeIndicator, keywordsOf, outputsOf } from './describe';
export { flagged, prepareIndicator, titleOf, type Indicator } from './indicator';
export { computePage } from './page';
export { resolveParams } from './params';
export { plotLabel, TREND_KEY } from './plots';
export { joinZh, wholeRule, type SignalRule } from './signal-rules';
