import { type AuthResponse, type Profile, STARTING_POINTS } from '@niblick/domain';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { randomUUID } from 'node:crypto';

import { FakeApi, type FakeResponse } from '@/dev/fakes/fake-api';

/** `route` is the method and the path, such as "POST /sync". */
export type ReceivedRequest = {
  route: string;
  body: unknown;
  query: unknown;
  accessToken?: string;
};
type RouteHandler = (request: ReceivedRequest) => FakeResponse | Promise<FakeResponse>;

export function buildErrorResponse(status: number, code: string, message = code): FakeResponse {
  return { status, body: { error: { code, message } } };
}

/** Answers the app's axios requests: `GET /me`, the routes of FakeApi, and those a test sets. */
export class FakeServer {
  readonly api = new FakeApi();
  readonly requests: ReceivedRequest[] = [];
  isReachable = true;
  private readonly profilesByAccessToken = new Map<string, Profile>();
  private readonly handlersByRoute = new Map<string, RouteHandler>();

  constructor() {
    axios.defaults.adapter = (config) => this.handleAxiosRequest(config);
  }

  createAccount(overrides: Partial<Profile> = {}): AuthResponse {
    return this.issueTokens({
      id: randomUUID(),
      email: 'alex@example.com',
      displayName: 'Alex',
      friendId: 'K7RM4XQ2',
      avatarUrl: null,
      points: STARTING_POINTS,
      createdAt: '2026-01-01T00:00:00.000Z',
      ...overrides,
    });
  }

  issueTokens(profile: Profile): AuthResponse {
    const accessToken = randomUUID();
    this.profilesByAccessToken.set(accessToken, profile);
    return { accessToken, refreshToken: randomUUID(), recoveryToken: randomUUID(), profile };
  }

  expireAccessTokens(): void {
    this.profilesByAccessToken.clear();
  }

  setRoute(route: string, handler: RouteHandler): void {
    this.handlersByRoute.set(route, handler);
  }

  resetRoute(route: string): void {
    this.handlersByRoute.delete(route);
  }

  getRequests(route: string): ReceivedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleAxiosRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request: ReceivedRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      query: config.params,
      accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const handler = this.handlersByRoute.get(request.route);
    const { status, body } = handler ? await handler(request) : this.handleDefaultRoute(request);
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  private handleDefaultRoute({ route, body, accessToken = '' }: ReceivedRequest): FakeResponse {
    const profile = this.profilesByAccessToken.get(accessToken);
    if (profile === undefined) {
      return buildErrorResponse(401, 'unauthorized');
    }
    if (route === 'GET /me') {
      return { status: 200, body: { ...profile, points: this.api.getPoints(profile.id) } };
    }
    const [method, path] = route.split(' ');
    return this.api.handleRequest({ userId: profile.id, method, path, body });
  }
}
