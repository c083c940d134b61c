import { randomUUID } from 'node:crypto';
import type { SignInResult } from '@crossweight/core/accounts/schemas';
import supertest from 'supertest';

export const TEST_PASSWORD = 'stagger-and-wedge';

export interface TestUser extends Pick<SignInResult, 'token' | 'user'> {
  /** Sends requests with this user's bearer token. */
  api: supertest.Agent;
}

export function createApiClient(serverUrl: string, token: string): supertest.Agent {
  return supertest.agent(serverUrl).auth(token, { type: 'bearer' });
}

export function postLogin(serverUrl: string, email: string, password = TEST_PASSWORD): supertest.Test {
  return supertest(serverUrl).post('/auth/login').send({ email, password });
}

export function generateEmail(): string {
  return `racer-${randomUUID().slice(0, 8)}@example.com`;
}

export async function registerTestUser(serverUrl: string, email = generateEmail()): Promise<TestUser> {
  const response = await supertest(serverUrl)
    .post('/auth/register')
    .send({ email, password: TEST_PASSWORD })
    .expect(201);
  const { token, user }: SignInResult = response.body;
  return { token, user, api: createApiClient(serverUrl, token) };
}
