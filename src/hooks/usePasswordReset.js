import { useMutation } from '@tanstack/react-query';

import { confirmPasswordReset, requestPasswordReset } from '../services/api/passwordResetApi';

/** A mutation that takes `{ email }`. It succeeds whether or not the email has an account. */
export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

/** A mutation that takes `{ email, code, password }`. */
export function useConfirmPasswordReset() {
  // `gcTime: 0` drops the password from the mutation cache when the screen unmounts.
  return useMutation({ mutationFn: confirmPasswordReset, gcTime: 0 });
}
