from lisan.engine.model import TranslationModel


def list_directions(store):
    return sorted(model.direction for model in store.list_installed_models())


def test_installs_both_directions_of_the_named_language(run_command, offer_model, store):
    for languages in [("zh-Hans", "en"), ("en", "zh-Hans"), ("it", "en")]:
        offer_model(*languages)

    result = run_command("install-models", "ZH-hans")

    assert (result.exit_code, list_directions(store)) == (0, ["en-zh-Hans", "zh-Hans-en"])


def test_installs_all_that_the_source_offers(run_command, offer_model, store):
    offer_model("de", "en")
    offer_model("it", "en")

    result = run_command("install-models", "--all")

    assert (result.exit_code, list_directions(store)) == (0, ["de-en", "it-en"])


def test_shows_a_progress_bar(run_command, offer_model):
    offer_model()

    assert "de-en: 100%" in run_command("install-models", "--all").stderr


def test_continues_after_a_failure_and_names_its_file(run_command, offer_model, store):
    offer_model("en", "de")

    result = run_command("install-models", "de")

    assert (result.exit_code, list_directions(store)) == (1, ["en-de"])
    assert "model.deen.intgemm.alphas.bin.gz: No such file" in result.stderr


def test_replaces_a_corrupt_model(run_command, model_directory):
    (model_directory / "embedding.bin").write_bytes(b"")

    run_command("install-models", "--all")

    assert TranslationModel(model_directory).translate_sentences(["zwei"]) == ["two"]


def test_fails_when_the_source_has_no_model(run_command):
    result = run_command("install-models", "--all")

    assert result.exit_code == 1
    assert "has no model" in result.stderr


def test_requires_a_language_or_all(run_command):
    assert "pass at least one LANGUAGE code, or --all" in run_command("install-models").stderr


def test_rejects_an_unknown_language(run_command):
    assert "'xx' is not one of" in run_command("install-models", "xx").stderr
