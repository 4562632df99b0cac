import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useServices } from '@/platform/ServicesContext';
import { KeystrokeBuffer } from './keystroke-buffer';

const REFOCUS_INTERVAL_MS = 250;
// These types bypass a Japanese input method, which would consume Enter to confirm its composition.
const KEYBOARD_TYPES = { ios: 'ascii-capable', android: 'visible-password' } as const;

interface HardwareScannerInputProps {
  onScan: (text: string) => void;
  /** If false, the input receives scans only until the user focuses another field. */
  shouldReclaimFocus?: boolean;
}

/**
 * Receives the keystrokes of a Bluetooth scanner. By default it holds the focus, so unmount it
 * while the user types in another field.
 */
export function HardwareScannerInput({
  onScan,
  shouldReclaimFocus = true,
}: HardwareScannerInputProps): ReactNode {
  const { platform } = useServices();
  const inputRef = useRef<TextInput>(null);
  const [buffer] = useState(() => new KeystrokeBuffer());

  useEffect(() => {
    if (!shouldReclaimFocus) return;
    const timer = setInterval(() => inputRef.current?.focus(), REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldReclaimFocus]);

  return (
    <TextInput
      ref={inputRef}
      testID="hardware-scanner-input"
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      keyboardType={KEYBOARD_TYPES[platform]}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={(text) => buffer.recordTextChange(text)}
      onSubmitEditing={({ nativeEvent }) => {
        const scan = buffer.takeScan(nativeEvent.text);
        inputRef.current?.clear();
        if (scan !== '') onScan(scan);
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
