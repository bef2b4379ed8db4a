from lobbylark.errors import RateLimitedError, UnauthorizedError


class CodeSentRecentlyError(RateLimitedError):
    code = "code_sent_recently"


class TooManyCodesError(RateLimitedError):
    code = "too_many_codes"


class TooManyWrongCodesError(RateLimitedError):
    code = "too_many_wrong_codes"


class WrongCodeError(UnauthorizedError):
    code = "wrong_code"


class CodeExpiredError(UnauthorizedError):
    code = "code_expired"


class InvalidAccessTokenError(UnauthorizedError):
    code = "invalid_access_token"


class SignInExpiredError(UnauthorizedError):
    code = "sign_in_expired"

    def __init__(self) -> None:
        super().__init__("The sign-in has expired or was revoked")


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The account was deleted")
