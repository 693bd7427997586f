import { requestJson } from './http';

/** The fields of `Behavior` in hoistwise_dev/fake_model/control.py, which validates them. */
export interface ModelBehavior {
  mode?: string;
  /** Applies only to a request whose body contains this text. */
  match?: string;
  route?: 'chat' | 'transcription';
  count?: number;
  tokensPerSecond?: number;
  tokenCount?: number;
  /** The exact model output or transcript. */
  text?: string;
}

export interface ModelRequest {
  route: 'chat' | 'transcription';
  body: string;
  isAborted: boolean;
}

export interface FakeModelClient {
  queueBehavior(behavior: ModelBehavior): Promise<void>;
  listRequests(match?: string): Promise<ModelRequest[]>;
  /** Clears the queued behaviors and the recorded requests. */
  resetState(): Promise<void>;
}

export function createFakeModelClient(fakeModelUrl: string): FakeModelClient {
  const controlUrl = `${fakeModelUrl}/control`;
  return {
    queueBehavior: (body) => requestJson('POST', `${controlUrl}/behaviors`, { body }),
    listRequests: (match = '') =>
      requestJson('GET', `${controlUrl}/requests?${new URLSearchParams({ match })}`),
    resetState: () => requestJson('DELETE', controlUrl),
  };
}
