import { auth, authErrors } from './auth';
import { common, commonErrors, validation } from './common';
import { countErrors, counts } from './counts';
import { importErrors, imports } from './imports';
import { labels } from './labels';
import { orderErrors, orders } from './orders';
import { productErrors, products } from './products';
import { reorder } from './reorder';
import { reports } from './reports';
import { returnErrors, returns } from './returns';
import { sales } from './sales';
import { scanning } from './scanning';
import { settings, settingsErrors } from './settings';
import { staff, staffErrors } from './staff';
import { stock } from './stock';
import { subscription } from './subscription';
import { sync } from './sync';

export const ja = {
  auth,
  common,
  counts,
  imports,
  labels,
  orders,
  products,
  reorder,
  reports,
  returns,
  sales,
  scanning,
  settings,
  staff,
  stock,
  subscription,
  sync,
  validation,
  errors: {
    ...commonErrors,
    ...authErrors,
    ...countErrors,
    ...importErrors,
    ...orderErrors,
    ...productErrors,
    ...returnErrors,
    ...settingsErrors,
    ...staffErrors,
  },
};
