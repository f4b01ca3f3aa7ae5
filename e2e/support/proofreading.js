import app from '#core/catalogues/es/app';
import server from '#core/catalogues/es/server';

// Addresses, ids, codes, a zone's name and a command to paste are in no language.
const NO_LANGUAGE = /curl [^]*|\S+[@/_]\S+|\S+\.csv|\b[\da-f-]{36}\b|\b[A-Z\d]{2,}\b/g;
const SYNTAX = /\{\w+(, \w+)?[,}]|[\w=]+ \{(?![\w]+(, \w+)?[,}])/g;

const wordsIn = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
const SPANISH = wordsIn([app, server].flatMap(Object.values).join(' ').replace(SYNTAX, ' '));

// Runs in the page.
function readTexts() {
  const texts = [];
  const clipped = [];
  const hides = (element) => ['hidden', 'clip'].includes(getComputedStyle(element).overflowX);
  const scrollsSideways = (element) => {
    const { overflowX, overflowY } = getComputedStyle(element);
    return ['auto', 'scroll'].includes(overflowX) && overflowY === 'hidden';
  };
  const rectsOf = (node, from = 0, to = node.length) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  function isClipped(node) {
    const own = node.parentElement;
    if (
      hides(own) &&
      (own.scrollWidth > own.clientWidth || own.scrollHeight > own.clientHeight + 4)
    )
      return true;
    const words = [...node.data.matchAll(/\S+/g)]
      .filter(([word]) => !/[@/-]/.test(word))
      .map((word) => rectsOf(node, word.index, word.index + word[0].length));
    if (words.some((rects) => rects.length > 1)) return true;
    for (let box = own; box && !scrollsSideways(box); box = box.parentElement) {
      const { left, right } = box.getBoundingClientRect();
      const bounds = hides(box) || box.role === 'button' || box === document.body;
      if (bounds && words.flat().some((word) => word.left < left - 1 || word.right > right + 1))
        return true;
    }
    return false;
  }

  for (const element of document.body.querySelectorAll('*')) {
    if (!element.checkVisibility({ opacityProperty: true })) continue;
    texts.push(element.ariaLabel, element.ariaValueText, element.placeholder);
    for (const node of element.childNodes) {
      if (node.nodeType !== Node.TEXT_NODE) continue;
      texts.push(node.data);
      if (/[\p{L}\d]/u.test(node.data) && isClipped(node)) clipped.push(node.data);
    }
  }
  return { texts: texts.filter(Boolean), clipped };
}

/**
 * What is wrong with the texts that a page shows or speaks: words that are neither in the Spanish
 * catalogues nor among the test's own `names`, and texts that are cut short or break in mid-word.
 */
export async function proofread(page, names) {
  const known = new Set([...SPANISH, ...wordsIn(names.join(' '))]);
  const { texts, clipped } = await page.evaluate(readTexts);
  const wordsOf = (text) => wordsIn(text.replace(NO_LANGUAGE, ' '));
  const isFigure = (text) => !/[\p{L}]/u.test(text);
  return [
    ...texts
      .filter((text) => wordsOf(text).some((word) => !known.has(word)))
      .map((text) => `not Spanish: ${text}`),
    ...clipped
      .filter((text) => wordsOf(text).length || isFigure(text))
      .map((text) => `clipped: ${text}`),
  ];
}
