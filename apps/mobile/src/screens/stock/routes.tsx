import { RootStack } from '@/navigation/root-stack';
import { ProductCreateScreen } from './ProductCreateScreen';
import { ProductDetailScreen } from './ProductDetailScreen';
import { ProductEditScreen } from './ProductEditScreen';
import { ProductHistoryScreen } from './ProductHistoryScreen';
import { ScannerScreen } from './ScannerScreen';
import { SellScreen } from './SellScreen';

export const stockRoutes = (
  <>
    <RootStack.Screen name="Scanner" component={ScannerScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="Sell" component={SellScreen} />
    <RootStack.Screen name="ProductDetail" component={ProductDetailScreen} />
    <RootStack.Screen name="ProductHistory" component={ProductHistoryScreen} />
    <RootStack.Screen name="ProductCreate" component={ProductCreateScreen} />
    <RootStack.Screen name="ProductEdit" component={ProductEditScreen} />
  </>
);
