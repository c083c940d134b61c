import type { TestUser } from '../../support/users';

/** Shares a synced setup through the API and returns the code. */
export async function createShare(owner: TestUser, setup: { id: string }): Promise<string> {
  const response = await owner.api.post('/shares').send({ setupId: setup.id }).expect(201);
  return response.body.code;
}
