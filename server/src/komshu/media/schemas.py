from komshu.core.schemas import ApiModel


class MediaPublic(ApiModel):
    url: str
