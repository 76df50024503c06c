// What can be wrong with any screen. Each check resolves to a list of faults.
import axe from 'axe-core';

const OWN_NAMES =
  /English|OpenStreetMap|ODbL|GeoNames|CC BY|Natural Earth|Font Awesome Free|Sofia Sans|GPX|OFL|\S+@example\.com|[a-z0-9.-]+\.(?:bg|com|org|net|eu|info|im)\b/g;

const wordsOn = (page) =>
  page.evaluate(() =>
    [
      document.title,
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) => [
        element.ariaLabel,
        element.placeholder,
      ]),
    ].join(' '),
  );

async function barriers(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

async function wrongWords(page, language) {
  const words = (await wordsOn(page)).replace(OWN_NAMES, '');
  return words.match(language === 'bg' ? /[a-z]+/gi : /\[missing[^\]]*/g) ?? [];
}

const textPastTheEdge = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('div[dir=auto]')]
      .filter(
        (text) =>
          text.checkVisibility() &&
          (text.getBoundingClientRect().right > innerWidth + 1 || text.getBoundingClientRect().left < -1),
      )
      .map((text) => text.textContent),
  );

const wordsCutInTwo = (page) =>
  page.evaluate(() => {
    const cut = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      // An address may break anywhere.
      if (texts.currentNode.data.includes('@')) continue;
      for (const { 0: word, index } of texts.currentNode.data.matchAll(/\p{L}{4,}/gu)) {
        const range = document.createRange();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) cut.push(word);
      }
    }
    return cut;
  });

/** Runs `walk(atStop)`, and resolves to the faults found at its stops. */
export async function faultsAlong(walk, language) {
  const faults = [];
  await walk(async (name, { page }) => {
    const found = [
      await barriers(page),
      await wrongWords(page, language),
      await textPastTheEdge(page),
      await wordsCutInTwo(page),
    ];
    faults.push(...found.flat().map((fault) => `${name}: ${fault}`));
  });
  return faults;
}
