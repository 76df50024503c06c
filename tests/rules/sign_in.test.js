import assert from 'node:assert/strict';
import { test } from 'node:test';
import { domainToASCII } from 'node:url';
import * as fc from 'fast-check';
import { parseEmail } from '../../rules/sign_in.js';

test('an address has one form however its domain is spelled, and that is the one people write', () => {
  const spellings = {
    'ivan@пример.бг': [' Ivan@ПРИМЕР.бг ', 'ivan@xn--e1afmkfd.xn--90ae', 'ivan@XN--E1AFMKFD.бг'],
    'eva@müller.de': ['eva@MÜLLER.de', 'eva@mu\u0308ller.de', 'eva@xn--mller-kva.de'],
    'ana@example.com': ['ANA@ｅxample.com'],
  };
  for (const [address, others] of Object.entries(spellings))
    for (const text of [address, ...others]) assert.equal(parseEmail(text), address);
});

test('a label that only looks like punycode stays a domain of its own', () => {
  for (const address of ['a@xn--example-a.com', 'a@xn--zz.com', 'a@xn--i-7iq.ws', 'a@xn--mller-2pa.de'])
    assert.equal(parseEmail(address), address);
  assert.equal(parseEmail('a@xn--example-.com'), null);
});

test('text that is not exactly one address is refused', () => {
  const texts = [
    '',
    'ana',
    'ana@',
    '@a.bg',
    'a@b',
    'a@b@c.bg',
    'a b@c.bg',
    'a@b..bg',
    'a@-b.bg',
    'иван@a.bg',
    'a@b，c.bg',
  ];
  for (const text of texts) assert.equal(parseEmail(text), null, text);
});

test('a domain and its punycode give the same address, which parses to itself', () => {
  const label = fc.string({ unit: fc.constantFrom(...'abz09абвюяѝüéßçñαβ山'), minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(label, (name) => {
      const address = `a@${name}.bg`;
      assert.equal(parseEmail(address), address);
      assert.equal(parseEmail(`a@${domainToASCII(`${name}.bg`)}`), address);
    }),
    { seed: 39, numRuns: 500 },
  );
});
