import { RootStack } from '@/navigation/root-stack';
import { ProductImportScreen } from './ProductImportScreen';
import { SalesImportScreen } from './SalesImportScreen';

export const importRoutes = (
  <>
    <RootStack.Screen name="ProductImport" component={ProductImportScreen} />
    <RootStack.Screen name="SalesImport" component={SalesImportScreen} />
  </>
);
