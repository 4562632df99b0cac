import type { ReactNode } from 'react';
import { VStack } from '@/components';
import { HardwareScannerInput } from '@/features/scanning/HardwareScannerInput';
import { ScanPanel } from '@/features/scanning/ScanPanel';
import { useScanInput } from '@/features/scanning/useScanInput';

/**
 * Yields a code by camera or hardware scanner. The scanner's input takes the focus when it mounts,
 * and does not reclaim it from a form field.
 */
export function CodeScanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const scanInput = useScanInput(({ code }) => {
    onCode(code);
    return Promise.resolve('success');
  });
  return (
    <VStack>
      <ScanPanel scanInput={scanInput} />
      {scanInput.isListening && (
        <HardwareScannerInput onScan={scanInput.submitScannerText} shouldReclaimFocus={false} />
      )}
    </VStack>
  );
}
