import { RootStack } from '@/navigation/root-stack';
import { CustomerOrderCreateScreen } from './CustomerOrderCreateScreen';
import { CustomerOrderEditScreen } from './CustomerOrderEditScreen';
import { CustomerOrderScreen } from './CustomerOrderScreen';
import { LabelsScreen } from './LabelsScreen';
import { PurchaseOrderScreen } from './PurchaseOrderScreen';
import { ReceiptResultScreen } from './ReceiptResultScreen';
import { ReceivingScreen } from './ReceivingScreen';
import { ReorderScreen } from './ReorderScreen';
import { SupplierEditScreen } from './SupplierEditScreen';
import { SupplierReturnScreen } from './SupplierReturnScreen';
import { SupplierReturnsScreen } from './SupplierReturnsScreen';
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
    <RootStack.Screen name="Reorder" component={ReorderScreen} />
    <RootStack.Screen name="SupplierReturns" component={SupplierReturnsScreen} />
    <RootStack.Screen name="SupplierReturn" component={SupplierReturnScreen} />
    <RootStack.Screen name="Labels" component={LabelsScreen} />
  </>
);
