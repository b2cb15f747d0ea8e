import { By, type WebDriver } from 'selenium-webdriver';
import type { Spot } from '../../support/hands';
import { pixelsOf } from '../../support/screen';

const PATIENCE_MS = 30_000;

/** The app in a browser that WebDriver controls. Controls are named by their testID. */
export class Tab {
  constructor(
    readonly driver: WebDriver,
    private readonly origin: string,
  ) {}

  goto(path: string) {
    return this.driver.get(this.origin + path);
  }

  /** Runs a function in the page, and awaits its result. */
  evaluate(script: (...values: any[]) => unknown, ...values: unknown[]) {
    // `tsx` wraps named functions in a helper that the page lacks.
    const source = `const __name = (named) => named; return (${script})(...arguments)`;
    return this.driver.executeScript(source, ...values);
  }

  /** Sizes the page itself, whatever bars the window has. */
  async resize({ width, height }) {
    const frame = this.driver.manage().window();
    await this.driver.wait(
      async () => {
        const [across, down] = await this.evaluate(() => [innerWidth, innerHeight]);
        if (across === width && down === height) return true;
        const outer = await frame.getRect();
        await frame.setRect({
          width: outer.width + width - across,
          height: outer.height + height - down,
        });
        await this.nextFrames();
      },
      PATIENCE_MS,
      `The window cannot be ${width} by ${height}`,
    );
  }

  /** Waits for a control to show. Screens under the top one hold hidden controls. */
  find(testID: string, inside = '') {
    const firstShown = (selector) =>
      [...document.querySelectorAll(selector)].find((element) => element.checkVisibility());
    const selector = `[data-testid="${testID}"] ${inside}`;
    return this.driver.wait(
      () => this.evaluate(firstShown, selector),
      PATIENCE_MS,
      `No ${selector}`,
      50,
    );
  }

  /** Waits until the control is enabled, has stopped moving and is not covered. */
  async click(testID: string) {
    const control = await this.find(testID);
    const isReady = async (element) => {
      element.scrollIntoView({ block: 'nearest' });
      const before = element.getBoundingClientRect();
      await new Promise((resume) => setTimeout(resume, 100));
      const { x, y, width, height } = element.getBoundingClientRect();
      const topmost = document.elementFromPoint(x + width / 2, y + height / 2);
      return y === before.y && element.ariaDisabled !== 'true' && element.contains(topmost);
    };
    await this.driver.wait(
      () => this.evaluate(isReady, control),
      PATIENCE_MS,
      `${testID} is not ready`,
    );
    await control.click();
  }

  clickAt({ x, y }: Spot) {
    return this.driver.actions().move({ x, y, duration: 0 }).click().perform();
  }

  async type(testID: string, text: string) {
    await (await this.find(testID)).sendKeys(text);
  }

  async textOf(testID: string): Promise<string> {
    return this.evaluate((element) => element.value || element.innerText, await this.find(testID));
  }

  /** One pointer along each path. Scripted, since WebKit's driver has neither pen nor fingers. */
  trace(pointerType: 'pen' | 'touch', ...paths: Spot[][]) {
    return this.evaluate(
      async (pointerType, paths) => {
        const send = (type, step) =>
          paths.forEach((path, index) => {
            const { x, y } = path[step];
            const buttons = type === 'pointerup' ? 0 : 1;
            const pointer = { pointerType, pointerId: 10 + index, buttons, pressure: buttons / 2 };
            const event = new PointerEvent(type, {
              ...pointer,
              clientX: x,
              clientY: y,
              bubbles: true,
            });
            document.elementFromPoint(x, y).dispatchEvent(event);
          });
        send('pointerdown', 0);
        for (let step = 1; step < paths[0].length; step++) {
          await new Promise(requestAnimationFrame);
          send('pointermove', step);
        }
        send('pointerup', paths[0].length - 1);
      },
      pointerType,
      paths,
    );
  }

  async screenshot() {
    await this.nextFrames();
    return Buffer.from(await this.driver.takeScreenshot(), 'base64');
  }

  /** The window's pixels, once the editor's page is at rest. */
  async lookAtPage() {
    await this.nextFrames();
    await this.find('editor-canvas', '[data-sharp=true]');
    return pixelsOf(await this.screenshot());
  }

  /** The file that a control offers. It is taken from the link: WebDriver cannot answer a Save dialog. */
  async download(testID: string) {
    await this.evaluate(() => {
      const { createObjectURL } = URL;
      const blobs = new Map();
      URL.createObjectURL = (blob) => {
        const address = createObjectURL(blob);
        blobs.set(address, blob);
        return address;
      };
      window.offered = new Promise((resolve) => {
        HTMLAnchorElement.prototype.click = async function () {
          const bytes = new Uint8Array(await blobs.get(this.href).arrayBuffer());
          resolve({ name: this.download, bytes: [...bytes] });
        };
      });
    });
    await this.click(testID);
    const { name, bytes } = await this.evaluate(() => window.offered);
    return { name, bytes: Buffer.from(bytes) };
  }

  /** Answers the file chooser that a control opens. */
  async chooseFile(testID: string, path: string) {
    await this.evaluate(() =>
      addEventListener('cancel', (event) => event.stopPropagation(), { capture: true }),
    );
    await this.click(testID);
    await this.driver.findElement(By.css('input[type=file]')).sendKeys(path);
  }

  private nextFrames() {
    return this.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
  }
}
