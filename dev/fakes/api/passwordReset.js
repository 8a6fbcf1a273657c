import { FakeApiError } from './errors';

const RESET_CODE = '12345678';

export function createPasswordResetState() {
  return { resetCode: null };
}

export const passwordResetHandlers = {
  'POST /auth/password-reset/request': ({ state }) => {
    state.resetCode = RESET_CODE;
  },
  'POST /auth/password-reset/confirm': ({ state, body }) => {
    if (body.code !== state.resetCode) throw new FakeApiError(422, 'invalid_reset_code');
    state.password = body.password;
    state.resetCode = null;
  },
};
