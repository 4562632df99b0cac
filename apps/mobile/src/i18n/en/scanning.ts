export const scanning = {
  title: 'Look up a code',
  scanBarcode: 'Scan a barcode',
  scanAgain: 'Scan again',
  typeCode: 'Type a code',
  typeAnotherCode: 'Type another code',
  searchInstead: 'Search by title or author',
  codeLabel: 'ISBN or barcode number',
  codePlaceholder: '978…',
  appendX: 'X',
  lookUp: 'Look up',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  allowCamera: 'Use the camera',
  openSettings: 'Open settings',
  unknownCode: 'Not in your stock yet',
  unknownCodeHint: 'Check the code, or add the product.',
  unknownTitles: { book: 'New book', merchandise: 'New item' },
  codeErrors: {
    invalid_check_digit: 'Invalid check digit.',
    invalid_format: 'A code has 8, 10, 12 or 13 digits.',
    price_code: 'That is the price barcode. Use the upper one, which starts with 978.',
  },
  cameraProblems: {
    undetermined: {
      title: 'Scan with the camera',
      message: 'Spineout reads barcodes on this phone. No picture is saved or sent.',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Allow the camera in your phone’s settings, or type the code below.',
    },
    noDevice: {
      title: 'No camera found',
      message: 'Type the code below, or use a Bluetooth scanner.',
    },
    failed: {
      title: 'The camera didn’t start',
      message: 'Another app may be using it. Retry, or type the code below.',
    },
  },
};
