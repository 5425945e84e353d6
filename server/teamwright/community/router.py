from fastapi import APIRouter

from teamwright.community import answer_routes, thread_routes

router = APIRouter(tags=["community"])
router.include_router(thread_routes.router)
router.include_router(answer_routes.router)
