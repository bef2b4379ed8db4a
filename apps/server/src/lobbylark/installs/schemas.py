from lobbylark.schemas import ApiModel


class InstallCredentials(ApiModel):
    install_token: str
    referral_code: str
