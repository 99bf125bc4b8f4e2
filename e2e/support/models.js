import { test } from '@playwright/test';

/** Skips the current test if the server has no models for `language`, or fails it if REQUIRE_MODELS is 1. */
export async function requireModels(language) {
  const response = await fetch(`${process.env.PREVIEW_URL}api/health`);
  const { installedModels } = await response.json();
  const isMissing = !installedModels.includes(`en-${language}`);
  const message = `no ${language} models: run \`poetry -C server run python -m dev install-models ${language}\``;
  if (isMissing && process.env.REQUIRE_MODELS === '1') {
    throw new Error(message);
  }
  test.info().skip(isMissing, message);
}
