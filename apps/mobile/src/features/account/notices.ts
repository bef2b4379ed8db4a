/** Why the phone is signed out, when the user did not choose it. */
export const SIGN_OUT_NOTICES = {
  deleted_elsewhere: {
    title: 'You were signed out',
    message: 'Your account was deleted on another phone. Your progress is still on this one.',
  },
  deletion_refused: {
    title: 'Your backup wasn’t deleted',
    message: 'Your sign-in had expired. Sign in, then choose Delete all my data again.',
  },
};
