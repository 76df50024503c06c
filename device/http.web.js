/** The first screen needs no network, so axios is a script of its own. */
export const loadHttp = () => import('axios');

export const sendRequest = async (options) => (await loadHttp()).default.request(options);
