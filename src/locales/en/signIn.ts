import type { signIn as korean } from '../ko/signIn';
import type { Translation } from '../translation';

export const signIn: Translation<typeof korean> = {
  emailTitle: 'News from camp,\nevery day',
  emailHint: 'We will send a sign-in code to the email you gave the office.',
  emailLabel: 'Email',
  emailExample: 'name@example.com',
  requestCode: 'Send code',
  codeTitle: 'Enter the 6-digit code\nfrom your email',
  codeLabel: '6-digit code',
  changeEmail: 'Change',
  expiresIn: 'Expires in {{time}}',
  expired: 'The code has expired',
  resend: 'Resend code',
  resendIn: 'Resend in {{count}}s',
  resent: 'A new code is on its way',
  submit: 'Sign in',
  switchLanguage: '한국어',
  errors: {
    unknown_email: 'Ask the office to register you',
    code_incorrect: 'That code is not right. Please check it.',
    code_expired: 'That code no longer works. Please request a new one.',
    too_many_codes: 'Too many codes were requested. Please try again later.',
  },
};
