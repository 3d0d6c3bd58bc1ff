import type { FailureCode, FailureReply } from '@catkin/core/api/replies';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 15_000;

export class CallFailure extends Error {
  /** `offline` is any call that our server did not answer, whoever else did. */
  constructor(readonly code: FailureCode | 'offline') {
    super(code);
  }
}

/** Why a call failed. Anything else that went wrong is thrown on. */
export function failureCodeOf(error: unknown): CallFailure['code'] {
  if (error instanceof CallFailure) return error.code;
  throw error;
}

interface Credentials {
  token: string;
  onUnauthorized(): void;
  onReachable(isReachable: boolean): void;
}

export type CallBackend = <Reply = unknown>(
  route: `${'GET' | 'PUT' | 'POST' | 'DELETE'} /${string}`,
  input?: Pick<AxiosRequestConfig, 'params' | 'data'>,
) => Promise<Reply>;

export function backendAt(apiUrl: string, credentials?: Credentials): CallBackend {
  return async (route, input) => {
    const [method, url] = route.split(' ');
    try {
      const { data } = await create().request({
        ...input,
        method,
        url,
        baseURL: apiUrl,
        timeout: TIMEOUT_MS,
        headers: credentials && { Authorization: `Bearer ${credentials.token}` },
        // A captive portal's page must not pass for a reply.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
      });
      credentials?.onReachable(true);
      return data;
    } catch (error) {
      if (!isAxiosError<Partial<FailureReply> | undefined>(error)) throw error;
      const isSignedOut = credentials && error.response?.status === 401;
      const code = isSignedOut ? 'unauthorized' : (error.response?.data?.error?.code ?? 'offline');
      credentials?.onReachable(code !== 'offline');
      if (isSignedOut) credentials.onUnauthorized();
      throw new CallFailure(code);
    }
  };
}
