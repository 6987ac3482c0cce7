import axios, { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import type { NetworkState } from '../../src/device/types';

export interface FakeRequest {
  /** The method and the path after `/v1`, such as `POST /checks/document`. */
  route: string;
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  /** Parsed JSON, or the `FormData`. */
  body: unknown;
  reportUploadProgress: (fraction: number) => void;
}

/** `drop` loses the connection; `hang` never answers. */
export type FakeReply =
  { status?: number; body?: unknown; headers?: Record<string, string> } | 'drop' | 'hang';

type Handler = FakeReply | ((request: FakeRequest) => FakeReply | Promise<FakeReply>);

export function buildErrorReply(status: number, code: string, message = code): FakeReply {
  return { status, body: { code, message } };
}

function toFakeRequest(config: InternalAxiosRequestConfig<unknown>): FakeRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: config.params as FakeRequest['params'],
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? (JSON.parse(config.data) as unknown) : config.data,
    reportUploadProgress: progress =>
      config.onUploadProgress?.({
        progress,
        loaded: progress * 1000,
        total: 1000,
        bytes: 1,
        lengthComputable: true,
      }),
  };
}

function rejectOnAbortOrTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (config.timeout) {
      setTimeout(() => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)), config.timeout);
    }
  });
}

/**
 * Replaces the network for API clients created afterwards. A route without a handler drops the
 * connection, and so does every route while `network` is offline.
 */
export function startFakeServer(network: NetworkState) {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];

  async function getReply(config: InternalAxiosRequestConfig): Promise<FakeReply> {
    if (!(await network.isOnline())) {
      return 'drop';
    }
    const request = toFakeRequest(config);
    requests.push(request);
    const handler = handlers.get(request.route) ?? 'drop';
    return typeof handler === 'function' ? handler(request) : handler;
  }

  axios.defaults.adapter = async config => {
    const interruption = rejectOnAbortOrTimeout(config);
    const reply = await Promise.race([getReply(config), interruption]);
    if (reply === 'hang') {
      return interruption;
    }
    if (reply === 'drop') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body: data, headers = {} } = reply;
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  return {
    requests,
    setReply: (route: string, handler: Handler) => void handlers.set(route, handler),
    getRequests: (route: string) => requests.filter(request => request.route === route),
  };
}

export type FakeServer = ReturnType<typeof startFakeServer>;
