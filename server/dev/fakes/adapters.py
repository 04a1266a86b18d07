from dataclasses import dataclass

from dev.demo_catalog.catalog import DemoCatalog
from dev.fakes.identity import FakeIdentityVerifier
from dev.fakes.mail import FakeMailSender
from dev.fakes.push import FakePushSender
from dev.fakes.vision import FakeVisionModel
from komshu.integrations.adapters import Adapters


@dataclass(frozen=True)
class FakeAdapters(Adapters):
    identity_verifier: FakeIdentityVerifier
    vision_model: FakeVisionModel
    push_sender: FakePushSender
    mail_sender: FakeMailSender


def create_fake_adapters(
    *, catalog: DemoCatalog | None = None, model_delay_seconds: float = 0
) -> FakeAdapters:
    return FakeAdapters(
        identity_verifier=FakeIdentityVerifier(),
        vision_model=FakeVisionModel(catalog or DemoCatalog(), delay_seconds=model_delay_seconds),
        push_sender=FakePushSender(),
        mail_sender=FakeMailSender(),
    )
