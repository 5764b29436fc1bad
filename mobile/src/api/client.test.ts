import { buildSession } from '../testing/builders';
import { seedStores } from '../testing/stores';
import { errorReply, stubApi, type StubRequest } from '../testing/stubApi';
import { request, requestPublic } from './client';

const NEW_SESSION = { ...buildSession(), accessToken: 'new-access-token' };

function requireNewToken({ config }: StubRequest): object {
  const isNewToken = config.headers.Authorization === 'Bearer new-access-token';
  return isNewToken ? [] : errorReply(401, 'invalid_token');
}

beforeEach(() => seedStores());

it("throws the API's error code and details", async () => {
  stubApi({ 'POST /users': errorReply(409, 'username_taken', { field: 'username' }) });
  await expect(request({ method: 'POST', url: '/users' })).rejects.toMatchObject({
    status: 409,
    errorCode: 'username_taken',
    details: { field: 'username' },
  });
});

it('shares one refresh between concurrent requests', async () => {
  const requests = stubApi({ 'GET /users': requireNewToken, 'POST /auth/refresh': NEW_SESSION });
  await Promise.all([request({ url: '/users' }), request({ url: '/users' })]);
  const refreshes = requests.filter(({ route }) => route === 'POST /auth/refresh');
  expect(refreshes.map(({ config }) => config.headers.Authorization)).toEqual([
    'Bearer refresh-token',
  ]);
});

it('refreshes at most once for a request', async () => {
  const requests = stubApi({
    'GET /users': errorReply(401, 'invalid_token'),
    'POST /auth/refresh': NEW_SESSION,
  });
  await expect(request({ url: '/users' })).rejects.toMatchObject({ status: 401 });
  expect(requests).toHaveLength(3);
});

it('sends no token with a public request', async () => {
  const requests = stubApi({ 'GET /health': {} });
  await requestPublic({ url: '/health' });
  expect(requests[0]?.config.headers.Authorization).toBeUndefined();
});
