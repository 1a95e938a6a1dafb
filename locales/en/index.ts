import { account } from './account';
import { common } from './common';
import { consult } from './consult';
import { count } from './count';
import { learn } from './learn';
import { numbers } from './numbers';
import { rent } from './rent';
import { shell } from './shell';
import { syrup } from './syrup';

export const en = { account, common, consult, count, learn, numbers, rent, shell, syrup };
