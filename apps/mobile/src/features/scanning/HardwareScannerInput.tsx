import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { KeystrokeBuffer } from './keystroke-buffer';

const REFOCUS_INTERVAL_MS = 250;

interface HardwareScannerInputProps {
  onScan: (text: string) => void;
}

/**
 * Receives the keystrokes of a Bluetooth scanner. It holds the focus while mounted, so unmount it
 * while the user types in another field.
 */
export function HardwareScannerInput({ onScan }: HardwareScannerInputProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [buffer] = useState(() => new KeystrokeBuffer());

  useEffect(() => {
    const timer = setInterval(() => inputRef.current?.focus(), REFOCUS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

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
