from dataclasses import dataclass

from komshu.integrations.identity import IdentityVerifier
from komshu.integrations.mail import MailSender
from komshu.integrations.push import PushSender
from komshu.integrations.vision import VisionModel


@dataclass(frozen=True)
class Adapters:
    """Every external service that the server calls. The entry point chooses the implementations."""

    identity_verifier: IdentityVerifier
    vision_model: VisionModel
    push_sender: PushSender
    mail_sender: MailSender
