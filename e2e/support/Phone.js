import { serializeStores } from '../../dev/fakes/keyValueStorage';
import { createI18n } from '../../src/i18n/createI18n';

const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 350;

/** Drives the browser preview as a user would, and sets the state of its simulated device. */
export class Phone {
  constructor(page, languageTag) {
    this.page = page;
    this.languageTag = languageTag;
    this.t = createI18n({ getLanguageTag: () => languageTag }).t;
  }

  /** Opens the app, past onboarding unless `settings` says otherwise. `stores` seeds other persisted stores. */
  async launchApp({ controls, settings, stores } = {}) {
    const storedValues = serializeStores({
      settings: { isOnboarded: true, ...settings },
      ...stores,
    });
    const entries = [
      [
        'controls',
        JSON.stringify({ languageTag: this.languageTag, ...controls }),
      ],
      ...storedValues.map(([key, value]) => [`app/${key}`, value]),
    ];
    await this.page.addInitScript(initialEntries => {
      if (!localStorage.getItem('controls')) {
        initialEntries.forEach(([key, value]) =>
          localStorage.setItem(key, value),
        );
      }
    }, entries);
    await this.restartApp();
  }

  async restartApp() {
    await this.page.goto(process.env.PREVIEW_URL);
    await this.page.getByRole('heading').first().waitFor();
  }

  setControls(controls) {
    return this.page.evaluate(
      state => window.lisanPreview.controls.setState(state),
      controls,
    );
  }

  getEvents() {
    return this.page.evaluate(
      () => window.lisanPreview.eventLog.getState().events,
    );
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Locates `text` on the current screen. The screens behind it stay in the page. */
  getText(text) {
    const currentScreenElement = this.page.locator(
      ':not([aria-hidden="true"] *)',
    );
    return this.page
      .getByText(text, { exact: true })
      .and(currentScreenElement)
      .filter({ visible: true });
  }

  pressControl(name, role) {
    return this.getControl(name, role).first().click();
  }

  /** Opens a screen through its Home tile. `route` is its name in the navigator. */
  async openScreen(route) {
    await this.pressControl(this.t('destinations.Home'), 'tab');
    await this.pressControl(this.t(`destinations.${route}`));
  }

  async translateText(text) {
    await this.pressControl(this.t('destinations.Text'), 'tab');
    await this.getControl(this.t('text.input'), 'textbox').fill(text);
    await this.pressControl(this.t('translation.translate'));
  }

  /** Saves the current screen in both sizes and both themes, under screenshots/. */
  async captureScreenshots(name) {
    for (const size of SCREEN_SIZES) {
      await this.page.setViewportSize(size);
      for (const colorScheme of ['dark', 'light']) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(ANIMATION_DURATION_MS);
        const variant = `${this.languageTag.slice(0, 2)}-${colorScheme}-${size.width}`;
        await this.page.screenshot({
          path: `screenshots/${variant}/${name}.png`,
        });
      }
    }
  }
}
