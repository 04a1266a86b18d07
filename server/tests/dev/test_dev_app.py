import pytest

from dev.app import use_configured_model


def test_model_address_without_a_model_name_is_refused(adapters, monkeypatch):
    monkeypatch.setenv("AI_BASE_URL", "http://model.test/v1")
    monkeypatch.delenv("AI_MODEL", raising=False)

    with pytest.raises(SystemExit, match="without AI_MODEL"):
        use_configured_model(adapters)
