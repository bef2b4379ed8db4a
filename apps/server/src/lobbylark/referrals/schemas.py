from datetime import datetime

from pydantic import Field

from lobbylark.schemas import ApiModel


class ReferralCreate(ApiModel):
    code: str = Field(max_length=64)


class ReferralSummary(ApiModel):
    referral_code: str
    completed_count: int = Field(description="Installs that entered this install's code")
    has_redeemed: bool = Field(description="Whether this install has entered a code")
    redeemable_until: datetime
