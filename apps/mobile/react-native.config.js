module.exports = {
  dependencies: {
    // iOS reads barcodes with AVFoundation. The ML Kit pod breaks Apple Silicon simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
    // iOS shares files with React Native's Share. This pod would link the photo library API.
    'react-native-share': { platforms: { ios: null } },
  },
};
