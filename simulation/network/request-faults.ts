import type { WeightedOptions } from '../support/random';
import type { Client, Simulation } from '../support/simulation';
import type { Exchange } from './link';
import { sendToServer } from './server-requests';

type RequestFault = (context: Client & Exchange & { simulation: Simulation }) => Promise<unknown>;

// Each fault can occur before or after a server has processed the request.

const losePackets: RequestFault = ({ link }) => link.deliverTimeout();

const delayRequest: RequestFault = ({ simulation, link, request }) => {
  simulation.delayedRequests.push(request);
  return link.deliverTimeout();
};

const duplicateRequest: RequestFault = ({ simulation, request }) =>
  sendToServer(simulation, request);

export const answerWithGatewayError: RequestFault = ({ link }) =>
  link.deliverResponse({ status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' });

const answerWithCaptivePortal: RequestFault = ({ link }) =>
  link.deliverResponse({ status: 200, contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' });

const truncateResponse: RequestFault = ({ link }) =>
  link.deliverResponse({ status: 200, contentType: 'application/json', body: '{"' });

export const REQUEST_FAULTS: WeightedOptions<RequestFault> = [
  [4, losePackets],
  [2, delayRequest],
  [3, duplicateRequest],
  [2, answerWithGatewayError],
  [1, answerWithCaptivePortal],
  [1, truncateResponse],
];
