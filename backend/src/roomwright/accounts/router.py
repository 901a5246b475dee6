from fastapi import APIRouter

from roomwright.accounts.account_router import router as account_router
from roomwright.accounts.auth_router import router as auth_router
from roomwright.accounts.password_reset.router import router as password_reset_router
from roomwright.accounts.social.router import router as social_router

router = APIRouter(tags=["accounts"])
router.include_router(auth_router)
router.include_router(password_reset_router)
router.include_router(social_router)
router.include_router(account_router)
