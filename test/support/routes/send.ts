import { routeGroups } from '@tidebell/server/routes/index';

/** Each declared route, by a name such as `GET /alerts/:id`. */
export const ENDPOINTS = new Map(
  routeGroups
    .flatMap(({ endpoints }) => Object.values(endpoints))
    .map((endpoint) => [`${endpoint.method.toUpperCase()} ${endpoint.path}`, endpoint]),
);

/** Text that goes into an address or a body just as it is, with no escaping. */
export class Verbatim {
  constructor(readonly text) {}
}

const inAddress = (value) => (value instanceof Verbatim ? value.text : encodeURIComponent(value));

function asJson(value) {
  const texts = [];
  const json = JSON.stringify(value, (_, part) => (part instanceof Verbatim ? `<${texts.push(part.text)}>` : part));
  return texts.length > 0 ? json.replace(/"<(\d+)>"/g, (_, number) => texts[number - 1]) : json;
}

/** Sends a request, and gives the reply's envelope with its `status` and `text`. A list in a query repeats its key. */
export async function send(url, route, { params = {}, query = {}, headers = {}, body = undefined }, token?) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => inAddress(params[name]));
  const pairs = Object.entries(query).flatMap(([key, values = []]) =>
    [values].flat().map((value) => `${key}=${inAddress(value)}`),
  );
  const response = await fetch(`${url}/api${path}?${pairs.join('&')}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    body: asJson(body),
  });
  const text = await response.text();
  return { ...JSON.parse(text), status: response.status, text };
}
