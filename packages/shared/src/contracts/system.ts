import { z } from 'zod';
import { defineEndpoints } from '../endpoint';

const response = z.object({ status: z.literal('ok') });

export const systemEndpoints = defineEndpoints({
  health: { method: 'get', path: '/health', summary: 'The process is alive', access: 'open', response },
  ready: { method: 'get', path: '/ready', summary: 'The server can reach its database', access: 'open', response },
});
