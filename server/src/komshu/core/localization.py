from dataclasses import dataclass

from komshu.models.enums import Locale


@dataclass(frozen=True)
class LocalizedText:
    en: str
    tr: str

    def format(self, locale: Locale, **values: object) -> str:
        return {Locale.EN: self.en, Locale.TR: self.tr}[locale].format(**values)
