export const NAME_HALO = { textShadow: '1px 0 1px white, -1px 0 1px white, 0 1px 1px white, 0 -1px 1px white' };
