import { countItemDescribers } from '@/features/counts/change-describers';
import { orderItemDescribers, orderRowDescribers } from '@/features/orders/change-describers';
import { returnItemDescribers, returnRowDescribers } from '@/features/returns/change-describers';
import {
  settingsItemDescribers,
  settingsRowDescribers,
} from '@/features/settings/change-describers';
import { stockItemDescribers, stockRowDescribers } from '@/features/stock/change-describers';
import type { ItemDescriber, ItemDescribers, RowDescriber } from './change-description';

export const ITEM_DESCRIBERS: Record<string, ItemDescriber> = {
  ...stockItemDescribers,
  ...countItemDescribers,
  ...orderItemDescribers,
  ...returnItemDescribers,
  ...settingsItemDescribers,
} satisfies ItemDescribers;

export const ROW_DESCRIBERS: Record<string, RowDescriber> = {
  ...stockRowDescribers,
  ...orderRowDescribers,
  ...returnRowDescribers,
  ...settingsRowDescribers,
};
