"""The API's one error format."""

from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus

from roomwright.schemas import ApiModel


class ErrorCode(StrEnum):
    VALIDATION_FAILED = "validation_failed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    UNAUTHENTICATED = "unauthenticated"
    INVALID_CREDENTIALS = "invalid_credentials"
    EMAIL_TAKEN = "email_taken"
    INVALID_REFRESH_TOKEN = "invalid_refresh_token"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_RESET_TOKEN = "invalid_reset_token"
    INVALID_SOCIAL_TOKEN = "invalid_social_token"
    WRONG_PASSWORD = "wrong_password"

    PLAN_NOT_FOUND = "plan_not_found"
    PLAN_DELETED = "plan_deleted"
    PLAN_ID_TAKEN = "plan_id_taken"
    PLAN_READ_ONLY = "plan_read_only"
    PLAN_LIMIT_REACHED = "plan_limit_reached"
    INVALID_PLAN = "invalid_plan"
    VERSION_CONFLICT = "version_conflict"

    LINK_NOT_FOUND = "link_not_found"
    LINK_REVOKED = "link_revoked"
    LINK_LIMIT_REACHED = "link_limit_reached"
    ROLE_REQUIRED = "role_required"

    PRODUCT_LOCKED = "product_locked"

    MEDIA_NOT_FOUND = "media_not_found"
    UPLOAD_MISSING = "upload_missing"
    FILE_TOO_LARGE = "file_too_large"
    NOT_AN_IMAGE = "not_an_image"
    IMAGE_DAMAGED = "image_damaged"
    IMAGE_TOO_MANY_PIXELS = "image_too_many_pixels"

    JOB_NOT_FOUND = "job_not_found"
    JOB_ID_TAKEN = "job_id_taken"
    TOO_MANY_JOBS = "too_many_jobs"
    QUEUE_FULL = "queue_full"
    NOTHING_TO_RENDER = "nothing_to_render"
    RENDERING_IN_PROGRESS = "rendering_in_progress"
    OBJECT_IN_PROGRESS = "object_in_progress"

    INVALID_RECEIPT = "invalid_receipt"
    RECEIPT_ACCOUNT_MISMATCH = "receipt_account_mismatch"
    PURCHASE_PENDING = "purchase_pending"
    STORE_UNAVAILABLE = "store_unavailable"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    INSUFFICIENT_CREDITS = "insufficient_credits"


STATUS_BY_CODE: Mapping[ErrorCode, HTTPStatus] = {
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_REFRESH_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_RESET_TOKEN: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_SOCIAL_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.PLAN_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PLAN_DELETED: HTTPStatus.GONE,
    ErrorCode.PLAN_ID_TAKEN: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PLAN_READ_ONLY: HTTPStatus.FORBIDDEN,
    ErrorCode.PLAN_LIMIT_REACHED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.INVALID_PLAN: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.VERSION_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.LINK_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.LINK_REVOKED: HTTPStatus.GONE,
    ErrorCode.LINK_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.ROLE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.PRODUCT_LOCKED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.MEDIA_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.UPLOAD_MISSING: HTTPStatus.CONFLICT,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_AN_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_DAMAGED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_TOO_MANY_PIXELS: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.JOB_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.JOB_ID_TAKEN: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TOO_MANY_JOBS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.QUEUE_FULL: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.NOTHING_TO_RENDER: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RENDERING_IN_PROGRESS: HTTPStatus.CONFLICT,
    ErrorCode.OBJECT_IN_PROGRESS: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.RECEIPT_ACCOUNT_MISMATCH: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SUBSCRIPTION_REQUIRED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.INSUFFICIENT_CREDITS: HTTPStatus.PAYMENT_REQUIRED,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    # Maps the path of an invalid field, such as `operations.0.sequenceNumber`, to its error.
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """A refusal. Raising it rolls the request's transaction back."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.headers = headers

    def create_body(self) -> ErrorResponse:
        if self.fields is None:
            return ErrorResponse(code=self.code, message=self.message)
        return ErrorResponse(code=self.code, message=self.message, fields=self.fields)
