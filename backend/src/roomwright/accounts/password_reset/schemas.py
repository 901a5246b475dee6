from roomwright.accounts.schemas import Email, NewPassword, Token
from roomwright.schemas import ApiModel


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    token: Token
    new_password: NewPassword
