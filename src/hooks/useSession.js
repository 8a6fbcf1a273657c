import { useMutation } from '@tanstack/react-query';

import { signIn } from '../services/session/authentication';
import { sessionStore } from '../services/session/session';
import { useStore } from './useStore';

/** `{ status, endReason }`, as `sessionStore` describes them. */
export function useSession() {
  return useStore(sessionStore);
}

/** A mutation that takes `{ email, password }`. On success the navigator leaves Sign-in. */
export function useSignIn() {
  // `gcTime: 0` drops the password from the mutation cache when the screen unmounts.
  return useMutation({ mutationFn: signIn, gcTime: 0 });
}
