import { requestSignInCode } from '../../services/account';

const RESEND_DELAY_MS = 30_000;

/** The times are on the phone's clock. */
export interface SentCode {
  email: string;
  expiresAtMs: number;
  resendAtMs: number;
}

export async function sendCode(email: string): Promise<SentCode> {
  const { expiresInSeconds } = await requestSignInCode(email);
  return {
    email,
    expiresAtMs: Date.now() + expiresInSeconds * 1000,
    resendAtMs: Date.now() + RESEND_DELAY_MS,
  };
}
