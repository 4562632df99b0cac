import { RootStack } from '@/navigation/root-stack';
import { CustomerOrderCreateScreen } from './CustomerOrderCreateScreen';
import { CustomerOrderEditScreen } from './CustomerOrderEditScreen';
import { CustomerOrderScreen } from './CustomerOrderScreen';
import { PurchaseOrderScreen } from './PurchaseOrderScreen';
import { ReceiptResultScreen } from './ReceiptResultScreen';
import { ReceivingScreen } from './ReceivingScreen';
import { SupplierEditScreen } from './SupplierEditScreen';
import { SuppliersScreen } from './SuppliersScreen';

export const orderRoutes = (
  <>
    <RootStack.Screen name="Suppliers" component={SuppliersScreen} />
    <RootStack.Screen name="SupplierEdit" component={SupplierEditScreen} />
    <RootStack.Screen name="PurchaseOrder" component={PurchaseOrderScreen} />
    <RootStack.Screen name="Receiving" component={ReceivingScreen} />
    <RootStack.Screen name="ReceiptResult" component={ReceiptResultScreen} />
    <RootStack.Screen name="CustomerOrder" component={CustomerOrderScreen} />
    <RootStack.Screen name="CustomerOrderCreate" component={CustomerOrderCreateScreen} />
    <RootStack.Screen name="CustomerOrderEdit" component={CustomerOrderEditScreen} />
  </>
);
