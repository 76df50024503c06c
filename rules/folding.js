/** How each Cyrillic letter is written in Latin ones. `fold` uses the first spelling. */
export const LATIN_SPELLINGS = {
  а: ['a'],
  б: ['b'],
  в: ['v', 'w'],
  г: ['g'],
  д: ['d'],
  е: ['e'],
  ж: ['zh', 'ž', 'j'],
  з: ['z'],
  и: ['i', 'y'],
  й: ['i', 'y', 'j'],
  к: ['k', 'c'],
  л: ['l'],
  м: ['m'],
  н: ['n'],
  о: ['o'],
  п: ['p'],
  р: ['r'],
  с: ['s'],
  т: ['t'],
  у: ['u'],
  ф: ['f'],
  х: ['h', 'kh', 'x'],
  ц: ['ts', 'tz', 'c'],
  ч: ['ch', 'č'],
  ш: ['sh', 'š'],
  щ: ['sht', 'št'],
  ъ: ['a', 'u'],
  ь: ['i', 'y', 'j'],
  ю: ['iu', 'yu', 'ju'],
  я: ['ia', 'ya', 'ja'],
  ы: ['i', 'y'],
  э: ['e'],
  і: ['i'],
  ј: ['i', 'j'],
};

/** One spelling for both scripts and the usual transliterations: words of a-z and digits, a space between them. */
export function fold(text) {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      // A caron stands for an h, as in č, š and ž.
      .replace(/\u030c/g, 'h')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[а-ј]/g, (letter) => LATIN_SPELLINGS[letter]?.[0] ?? letter)
      .replace(/[iyj]+/g, 'i')
      .replace(/w/g, 'v')
      .replace(/k+h/g, 'h')
      .replace(/c(?!h)|tz/g, 'ts')
      .replace(/[^a-z0-9]+/g, ' ')
      .trim()
  );
}
