import {ads} from './ads';
import {calculators} from './calculators';
import {common} from './common';
import {content} from './content';
import {market} from './market';

export const en = {common, market, calculators, content, ads};
