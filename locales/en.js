import account from './en/account.json' with { type: 'json' };
import climb from './en/climb.json' with { type: 'json' };
import common from './en/common.json' with { type: 'json' };
import lists from './en/lists.json' with { type: 'json' };
import map from './en/map.json' with { type: 'json' };
import peak from './en/peak.json' with { type: 'json' };
import plans from './en/plans.json' with { type: 'json' };
import settings from './en/settings.json' with { type: 'json' };
import signIn from './en/sign_in.json' with { type: 'json' };
import system from './en/system.json' with { type: 'json' };

export const en = {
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
