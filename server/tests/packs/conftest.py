import pytest

from lisan.packs.content import list_pack_models


@pytest.fixture
def settings(settings, tmp_path):
    """Settings with no installed model, no pack and an empty model source."""
    return settings.model_copy(update={"data_directory": tmp_path, "model_source": str(tmp_path)})


@pytest.fixture
def install_stub_models(resources, monkeypatch):
    """Return a function that installs one-file models for a pack, so that its build takes milliseconds."""
    monkeypatch.setattr(
        "lisan.packs.content.export_device_files",
        lambda directory: {path.name: path.read_bytes() for path in directory.iterdir()},
    )

    def install_stub_models(language, weights=b"weights"):
        for model in list_pack_models(language):
            directory = resources.model_store.get_model_directory(model)
            directory.mkdir(parents=True, exist_ok=True)
            (directory / "encoder.onnx").write_bytes(weights)

    return install_stub_models


@pytest.fixture
def real_models(turkish_models, session_resources, resources):
    resources.model_store.directory.symlink_to(session_resources.model_store.directory)
