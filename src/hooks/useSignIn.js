import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { requestOtp, verifyOtp } from '../api/auth';
import { signedIn } from '../store/sessionSlice';
import { getDeadline } from '../utils/countdown';
import { useHttpClient } from './useHttpClient';

async function requestCode(httpClient, phone) {
  try {
    const { resendAfter } = await requestOtp(httpClient, phone);
    return { resendAt: getDeadline(resendAfter) };
  } catch (error) {
    if (error.code === 'resend_too_soon') {
      return { resendAt: getDeadline(error.retryAfter) };
    }
    if (error.code === 'number_locked') {
      return { lockedUntil: getDeadline(error.retryAfter) };
    }
    throw error;
  }
}

/**
 * The mutation resolves to `{resendAt}` when the number has a valid code, also
 * one from an earlier request, and to `{lockedUntil}` when it is locked.
 */
export function useRequestCode() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: phone => requestCode(httpClient, phone),
    // The code screen mounts next. On Android, a KeyboardAvoidingView that mounts
    // under an open keyboard receives no event, and leaves its footer covered.
    onMutate: () => Keyboard.dismiss(),
  });
}

export function useVerifyCode(phone) {
  const httpClient = useHttpClient();
  const dispatch = useDispatch();

  return useMutation({
    async mutationFn(code) {
      const tokens = await verifyOtp(httpClient, { phone, code });
      await httpClient.session.start(tokens);
    },
    onSuccess: () => dispatch(signedIn()),
  });
}
