import { RootStack } from '@/navigation/root-stack';
import { BestSellersScreen } from './BestSellersScreen';
import { CountDifferencesScreen } from './CountDifferencesScreen';
import { ReportsScreen } from './ReportsScreen';
import { StockValueProductsScreen } from './StockValueProductsScreen';
import { StockValueScreen } from './StockValueScreen';
import { UnsoldStockScreen } from './UnsoldStockScreen';
import { WeeklySalesScreen } from './WeeklySalesScreen';

export const reportRoutes = (
  <>
    <RootStack.Screen name="Reports" component={ReportsScreen} />
    <RootStack.Screen name="StockValue" component={StockValueScreen} />
    <RootStack.Screen name="StockValueProducts" component={StockValueProductsScreen} />
    <RootStack.Screen name="WeeklySales" component={WeeklySalesScreen} />
    <RootStack.Screen name="BestSellers" component={BestSellersScreen} />
    <RootStack.Screen name="UnsoldStock" component={UnsoldStockScreen} />
    <RootStack.Screen name="CountDifferences" component={CountDifferencesScreen} />
  </>
);
