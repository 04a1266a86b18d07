"""Routes under /dev/ that steer and inspect the fakes, for end-to-end tests and manual checks."""

from fastapi import APIRouter, HTTPException, Response, status

from dev.demo_catalog.catalog import DemoCatalog
from dev.fakes.adapters import FakeAdapters
from dev.fakes.vision import Availability
from komshu.core.schemas import RequestModel
from komshu.integrations.vision import Decision, Verdict
from komshu.models.enums import ModerationReason


class DraftBehavior(RequestModel):
    availability: Availability = "available"


class ModerationBehavior(RequestModel):
    """Applies to listings with exactly this `title`, or to all others when it is omitted."""

    title: str | None = None
    availability: Availability = "available"
    decision: Decision = Decision.APPROVE
    reason: ModerationReason | None = None


class SentPush(RequestModel):
    token: str
    title: str
    body: str
    data: dict[str, str]
    badge_count: int | None


class SentMail(RequestModel):
    recipient_address: str
    subject: str
    text_body: str
    html_body: str


class DemoPhoto(RequestModel):
    name: str
    url: str


def create_control_router(*, adapters: FakeAdapters, catalog: DemoCatalog) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    vision_model = adapters.vision_model

    @router.put("/model/draft", status_code=status.HTTP_204_NO_CONTENT)
    async def set_draft_behavior(behavior: DraftBehavior) -> None:
        vision_model.draft_availability = behavior.availability

    @router.put("/model/moderation", status_code=status.HTTP_204_NO_CONTENT)
    async def set_moderation_behavior(behavior: ModerationBehavior) -> None:
        verdict = Verdict(behavior.decision, behavior.reason)
        if behavior.title is None:
            vision_model.moderation_availability = behavior.availability
            vision_model.verdict = verdict
        else:
            vision_model.moderation_availabilities_by_title[behavior.title] = behavior.availability
            vision_model.verdicts_by_title[behavior.title] = verdict

    @router.delete("/model", status_code=status.HTTP_204_NO_CONTENT)
    async def reset_model() -> None:
        vision_model.reset()

    @router.get("/pushes")
    async def list_sent_pushes(token: str | None = None) -> list[SentPush]:
        return [
            SentPush.model_validate(message)
            for message in adapters.push_sender.sent_messages
            if token in (None, message.token)
        ]

    @router.get("/mail")
    async def list_sent_mail(recipient: str | None = None) -> list[SentMail]:
        return [
            SentMail.model_validate(message)
            for message in adapters.mail_sender.sent_messages
            if recipient in (None, message.recipient_address)
        ]

    @router.get("/photos")
    async def list_demo_photos() -> list[DemoPhoto]:
        return [DemoPhoto(name=name, url=f"/dev/photos/{name}.jpg") for name in catalog.items]

    @router.get("/photos/{name}.jpg")
    def get_demo_photo(name: str) -> Response:
        if name not in catalog.items:
            raise HTTPException(status.HTTP_404_NOT_FOUND, f"no demo photo has name={name}")
        return Response(
            catalog.read_photo(name), media_type="image/jpeg", headers={"Cache-Control": "max-age=3600"}
        )

    return router
