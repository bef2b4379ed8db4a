import { getErrorMessage } from '@/api/errors';

const MESSAGES_BY_CODE = {
  invalid_request: 'We can’t send to that email. Check it for typos.',
  code_sent_recently: 'We just sent you a code. Wait a minute before asking for another.',
  too_many_codes: 'That’s a lot of codes for this email. Try again in an hour.',
  too_many_wrong_codes: 'Too many wrong codes. Try again in an hour.',
  wrong_code: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code doesn’t work any more. Send yourself a new one.',
  mail_delivery_failed: 'We couldn’t send the email. Check the address and try again.',
  mail_not_configured: 'Sign-in isn’t available right now. You can export your data in Settings.',
};

export function getSignInErrorMessage(error: unknown): string {
  return getErrorMessage(error, MESSAGES_BY_CODE);
}
