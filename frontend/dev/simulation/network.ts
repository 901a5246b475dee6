import { Agent } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { COLLECTION_NAMES } from '@/domain/plan';

/**
 * What happens next to a request. `delayResponse` reaches the server and stays in flight. `timeOut` fails for
 * the client and stays in flight, so that the server sees it late.
 */
export type Delivery = 'complete' | 'delayResponse' | 'dropRequest' | 'loseResponse' | 'timeOut';

export interface Exchange {
  senderId: number;
  config: InternalAxiosRequestConfig;
  response: AxiosResponse | null;
  resolve(response: AxiosResponse): void;
  reject(error: AxiosError): void;
}

/** Holds every request until the simulation delivers it, which makes a run a function of its seed. */
export interface Network {
  exchanges: Exchange[];
  /** The status of every response of the real server. */
  statuses: number[];
  createAdapter(senderId: number): AxiosAdapter;
  deliver(exchange: Exchange, delivery: Delivery): Promise<void>;
  /** Completes requests until none is in flight. */
  drain(): Promise<void>;
}

const MAX_DRAINED_REQUEST_COUNT = 1000;
/** Their responses cannot change during a run, so the server is asked once. */
const CONSTANT_URLS = ['/account', '/billing/status'];
/** Sync must not depend on the download of products and models, so those requests are never answered. */
const CATALOG_URL_PREFIX = '/catalog/';
const sendToServer = axios.getAdapter('http');
const httpAgent = new Agent({ keepAlive: true, timeout: 2000 });

/** Storage is in memory, so one turn of the event loop lets every client run until it waits for the network. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

export function createNetwork(getServerTimeMs: () => number): Network {
  const exchanges: Exchange[] = [];
  const statuses: number[] = [];
  const constantResponses = new Map<string, AxiosResponse>();

  /** Replaces the two things in a response that vary between runs: the server's clock and its order of rows. */
  function normalizeValue(key: string, value: unknown): unknown {
    if (key === 'serverTimeMs') return getServerTimeMs();
    const isEntityList = Array.isArray(value) && COLLECTION_NAMES.some((name) => name === key);
    return isEntityList ? value.sort((a, b) => (a.id < b.id ? -1 : 1)) : value;
  }

  async function fetchResponse(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = config.url ?? '';
    const constantResponse = constantResponses.get(url);
    if (constantResponse) return { ...constantResponse, config };
    const response = await sendToServer({
      ...config,
      httpAgent,
      proxy: false,
      timeout: 0,
      validateStatus: null,
    });
    statuses.push(response.status);
    if (CONSTANT_URLS.includes(url)) constantResponses.set(url, response);
    return { ...response, data: JSON.stringify(JSON.parse(response.data, normalizeValue)) };
  }

  async function deliver(exchange: Exchange, delivery: Delivery): Promise<void> {
    const { config, resolve, reject } = exchange;
    if (delivery !== 'dropRequest' && delivery !== 'timeOut')
      exchange.response ??= await fetchResponse(config);
    if (delivery !== 'delayResponse' && delivery !== 'timeOut')
      exchanges.splice(exchanges.indexOf(exchange), 1);

    const { response } = exchange;
    if (delivery === 'complete' && response) {
      if (response.status < 400) resolve(response);
      else
        reject(
          new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_REQUEST, config, null, response),
        );
    } else if (delivery !== 'delayResponse') {
      reject(
        new AxiosError(
          delivery,
          delivery === 'timeOut' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
          config,
        ),
      );
    }
    await waitUntilIdle();
  }

  return {
    exchanges,
    statuses,
    createAdapter: (senderId) => (config) =>
      new Promise((resolve, reject) => {
        if (config.url?.startsWith(CATALOG_URL_PREFIX)) return;
        exchanges.push({ senderId, config, response: null, resolve, reject });
      }),
    deliver,
    async drain() {
      await waitUntilIdle();
      for (let count = 0; exchanges.length > 0; count++) {
        if (count === MAX_DRAINED_REQUEST_COUNT) throw new Error('The clients never stop sending requests');
        await deliver(exchanges[0], 'complete');
      }
    },
  };
}
