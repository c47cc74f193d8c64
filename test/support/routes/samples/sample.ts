import { randomUUID } from 'node:crypto';

/**
 * One valid request. `name` is the route, and after a comma what sets this request apart. `audience` says whom the
 * product means it for. `request` is `{ params, query, body }`, or a function that first makes what the request needs:
 * it is given the world and the `owner` whose things they are.
 */
export const sample = (name, audience, request = {}) => ({
  name,
  route: name.split(',')[0],
  audience,
  prepare: async (world, owner) => (typeof request === 'function' ? request({ ...world, owner }) : request),
});

/** For a request that needs nothing of what `make` gives: makes a list's worth of things, and then gives `request`. */
export const afterMany =
  (make, request = {}) =>
  async (scene) => {
    for (let item = 0; item < scene.size.items; item++) await make(scene);
    return request;
  };

/** For a request about the thing that `make` gives or, in a world that holds no items, about one that is not there. */
export const about =
  (make, request = {}) =>
  async (scene) => {
    const id = scene.size.items > 0 ? (await make(scene)).id : randomUUID();
    return { params: { id }, ...request };
  };
