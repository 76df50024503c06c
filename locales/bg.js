import account from './bg/account.json' with { type: 'json' };
import climb from './bg/climb.json' with { type: 'json' };
import common from './bg/common.json' with { type: 'json' };
import lists from './bg/lists.json' with { type: 'json' };
import map from './bg/map.json' with { type: 'json' };
import peak from './bg/peak.json' with { type: 'json' };
import plans from './bg/plans.json' with { type: 'json' };
import settings from './bg/settings.json' with { type: 'json' };
import signIn from './bg/sign_in.json' with { type: 'json' };
import system from './bg/system.json' with { type: 'json' };

export const bg = {
  ...account,
  ...climb,
  ...common,
  ...lists,
  ...map,
  ...peak,
  ...plans,
  ...settings,
  ...signIn,
  ...system,
};
