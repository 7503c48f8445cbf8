from fastapi import APIRouter

from sahra.door import manager_router, session_router, staff_router

router = APIRouter(tags=["door"])
router.include_router(manager_router.router)
router.include_router(session_router.router)
router.include_router(staff_router.router)
