"""A VisionModel for any server that speaks the OpenAI-compatible chat-completions protocol."""

import asyncio
import base64
import json
from typing import Annotated, Literal, TypeVar

import httpx2
from pydantic import BaseModel, Field, StringConstraints, ValidationError

from komshu.integrations import vision_prompts
from komshu.integrations.vision import Decision, ListingDraft, Verdict, VisionModelUnavailableError
from komshu.models.enums import Category, Locale, ModerationReason

# More photos overflow the 4,096-token context that local servers default to, and are dropped silently.
MAX_DRAFT_PHOTO_COUNT = 3
MAX_REPLY_TOKEN_COUNT = 600

ContentPart = dict[str, object]
ReplyT = TypeVar("ReplyT", bound=BaseModel)


class CompletionMessage(BaseModel):
    content: str
    refusal: Literal[""] | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: Literal["stop"]


class Completion(BaseModel):
    """Validates only when the model finished its reply and did not refuse."""

    choices: Annotated[list[CompletionChoice], Field(min_length=1)]


class DraftReply(BaseModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=80)]
    description: Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)]
    category: Category


class VerdictReply(BaseModel):
    decision: Decision
    reason: ModerationReason | Literal["none"]


class ChatCompletionsVisionModel:
    def __init__(
        self,
        *,
        base_url: str,
        model_name: str,
        api_key: str | None = None,
        draft_timeout_seconds: float = 20,
        moderation_timeout_seconds: float = 90,
    ) -> None:
        self._completions_url = f"{base_url.rstrip('/')}/chat/completions"
        self._model_name = model_name
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._draft_timeout_seconds = draft_timeout_seconds
        self._moderation_timeout_seconds = moderation_timeout_seconds
        # Built once, because loading the certificates would block the event loop on every request.
        self._ssl_context = httpx2.create_ssl_context()

    async def draft_listing(self, *, photos: list[bytes], locale: Locale) -> ListingDraft:
        reply = await self._request_reply(
            DraftReply,
            prompt=vision_prompts.build_draft_prompt(locale),
            content_parts=[_build_image_part(photo) for photo in photos[:MAX_DRAFT_PHOTO_COUNT]],
            schema=vision_prompts.DRAFT_SCHEMA,
            timeout_seconds=self._draft_timeout_seconds,
        )
        return ListingDraft(title=reply.title, description=reply.description, category=reply.category)

    async def moderate_listing(self, *, title: str, description: str, photo: bytes) -> Verdict:
        listing_json = json.dumps({"title": title, "description": description}, ensure_ascii=False)
        reply = await self._request_reply(
            VerdictReply,
            prompt=vision_prompts.MODERATION_PROMPT,
            content_parts=[_build_image_part(photo), {"type": "text", "text": listing_json}],
            schema=vision_prompts.VERDICT_SCHEMA,
            timeout_seconds=self._moderation_timeout_seconds,
        )
        return _build_verdict(reply)

    async def _request_reply(
        self,
        reply_type: type[ReplyT],
        *,
        prompt: str,
        content_parts: list[ContentPart],
        schema: dict[str, object],
        timeout_seconds: float,
    ) -> ReplyT:
        body = {
            "model": self._model_name,
            "temperature": 0,
            "max_tokens": MAX_REPLY_TOKEN_COUNT,
            "messages": [{"role": "system", "content": prompt}, {"role": "user", "content": content_parts}],
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": reply_type.__name__, "strict": True, "schema": schema},
            },
        }
        try:
            async with (
                asyncio.timeout(timeout_seconds),
                httpx2.AsyncClient(verify=self._ssl_context, timeout=None) as client,
            ):
                response = await client.post(self._completions_url, json=body, headers=self._headers)
            response.raise_for_status()
            content = Completion.model_validate_json(response.content).choices[0].message.content
            # llama.cpp can leave the model's reasoning before the answer.
            return reply_type.model_validate_json(content.rpartition("</think>")[2])
        except TimeoutError as error:
            raise VisionModelUnavailableError(f"no reply within timeout_seconds={timeout_seconds}") from error
        except httpx2.HTTPError as error:
            raise VisionModelUnavailableError(f"request failed: {error!r}") from error
        except ValidationError as error:
            raise VisionModelUnavailableError(f"reply is not a valid {error.title}") from error


def _build_image_part(photo: bytes) -> ContentPart:
    data_url = f"data:image/jpeg;base64,{base64.b64encode(photo).decode()}"
    return {"type": "image_url", "image_url": {"url": data_url}}


def _build_verdict(reply: VerdictReply) -> Verdict:
    reason = reply.reason if isinstance(reply.reason, ModerationReason) else None
    # An approval with a reason, or a rejection without one, contradicts itself: a person decides.
    if (reply.decision == Decision.REJECT) != (reason is not None):
        return Verdict(Decision.NEEDS_REVIEW, reason)
    return Verdict(reply.decision, reason)
