import pLimit from 'p-limit';

const CURRENT = 'token';
const RETIRED = 'retired-tokens';

/** The current token, and those of past sign-outs that the server has not yet heard of. */
export function createTokens({ vault, api }) {
  const inTurn = pLimit(1);
  // A vault restored from another phone throws, and holds nothing that we could use.
  const read = (name) => vault.read(name).catch(() => null);
  const retired = async () => (await read(RETIRED))?.split(' ') ?? [];
  const changeRetired = (change) =>
    inTurn(async () => {
      const tokens = change(await retired());
      await (tokens.length > 0 ? vault.write(RETIRED, tokens.join(' ')) : vault.remove(RETIRED));
    });

  return {
    current: () => read(CURRENT),
    keep: (token) => vault.write(CURRENT, token),
    forget: () => vault.remove(CURRENT),
    retire: (token) => changeRetired((tokens) => [...tokens, token]),

    async endRetired() {
      for (const token of await retired()) {
        try {
          await api.withToken(token).logout();
        } catch (failure) {
          if (failure.kind !== 'unauthorized') return;
        }
        await changeRetired((tokens) => tokens.filter((other) => other !== token));
      }
    },
  };
}
