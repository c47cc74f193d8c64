import type { Endpoint, EndpointData, EndpointInput } from '@tidebell/shared';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import type { Member, Viewer } from '../services/viewer';

/** A request that has passed its endpoint's access rule and schemas. */
export type Call<E extends Endpoint> = EndpointInput<E> & {
  viewer: E['access'] extends 'user' | 'editor' ? Member : Viewer;
  request: Request;
  response: Response;
};

export type Handler<E extends Endpoint> = (call: Call<E>) => EndpointData<E> | Promise<EndpointData<E>>;

/** One handler for each endpoint of a group. What a handler returns is the reply's `data`. */
export type Controller<Group extends Record<string, Endpoint>> = (context: Context) => {
  [Name in keyof Group]: Handler<Group[Name]>;
};
