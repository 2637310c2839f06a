import AxeBuilder from '@axe-core/playwright';
import { textThatIsCutOff } from './support/cut-off';
import { expect, GATE_ON, test } from './support/test';
import { tour } from './support/tour';

test.use({ settings: GATE_ON, now: '2026-05-13T19:30:00+09:00' });
test.setTimeout(360_000);

const SMALL_PHONE = { width: 320, height: 568 };

/** As the browser's own setting does. */
async function doubleTheText({ context, page }) {
  const browser = await context.newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** The themes differ in nothing but colour, so one of them needs only the rules about that. */
const RULES = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } };

async function findingsOf(page, colorScheme) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...RULES[colorScheme] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
}

test('axe finds nothing on any screen, in the light or the dark', async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'ja-JP' });
  const { page } = phone;
  const inks = new Set();
  await tour(phone, async (screen) => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
      expect.soft(await findingsOf(page, colorScheme), `${screen}, ${colorScheme}`).toEqual([]);
      inks.add(
        await page
          .getByRole('heading')
          .last()
          .evaluate((heading) => getComputedStyle(heading).color),
      );
    }
  });
  expect(inks.size, 'both themes were drawn').toBeGreaterThan(1);
});

test('at 200% text on a 320 dp phone no screen cuts off a word', async ({ openPhone }) => {
  const phone = await openPhone({ viewport: SMALL_PHONE });
  const { page } = phone;
  await doubleTheText(phone);
  await tour(phone, async (screen) => {
    expect.soft(await page.evaluate(textThatIsCutOff), screen).toEqual([]);
  });
  await test.step('the text was doubled, and a word that did not fit would have been found', async () => {
    const heading = page.getByRole('dialog').last().getByRole('heading').first();
    await expect(heading).toHaveCSS('font-size', '36px');
    await heading.evaluate((element) => {
      element.textContent = 'Kindergartenabschlussfeier';
      element.style.whiteSpace = 'nowrap';
    });
    expect(await page.evaluate(textThatIsCutOff)).toEqual(['Kindergartenabschlussfeier']);
  });
});
