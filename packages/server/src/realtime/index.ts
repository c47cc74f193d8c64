import { alertGateway } from './alert.gateway';
import { contentGateway } from './content.gateway';
import { depthGateway } from './depth.gateway';
import type { Gateway } from './gateway';
import { quoteGateway } from './quote.gateway';
import { sessionGateway } from './session.gateway';

export const serveSockets: Gateway = (context, io) => {
  for (const gateway of [sessionGateway, quoteGateway, alertGateway, contentGateway, depthGateway])
    gateway(context, io);
};
