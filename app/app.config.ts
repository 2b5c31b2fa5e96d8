import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'app.folio.documents';
const ACCENT = '#0B6670';

/** Messengers hand files over under wrong types, so Folio offers itself for unknown ones too. */
const ANDROID_TYPES = ['application/*', 'image/*', 'text/*'];

const APPLE_TYPES = [
  'com.adobe.pdf',
  'org.openxmlformats.wordprocessingml.document',
  'org.openxmlformats.wordprocessingml.document.macroenabled',
  'org.openxmlformats.spreadsheetml.sheet',
  'org.openxmlformats.spreadsheetml.sheet.macroenabled',
  'org.openxmlformats.presentationml.presentation',
  'public.image',
  'public.text',
  'public.data',
];

const config: ExpoConfig = {
  name: 'Folio',
  slug: 'folio',
  scheme: 'folio',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  ios: {
    bundleIdentifier: IDENTIFIER,
    deploymentTarget: '18.0',
    supportsTablet: true,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Document',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: APPLE_TYPES,
        },
      ],
      // "Open with" then hands over a copy, and the original is never touched.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((permission) => `android.permission.${permission}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    ['react-native-localize', { locales: ['en', 'de'] }],
    [
      'expo-camera',
      {
        cameraPermission: 'Folio uses the camera to scan paper. The pictures stay on this phone.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    [
      'expo-image-picker',
      { photosPermission: 'Folio imports the photos that you choose.', microphonePermission: false },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: { supportsFileWithMaxCount: 50, supportsImageWithMaxCount: 50 },
        },
        android: { enabled: true, singleShareMimeTypes: ANDROID_TYPES, multipleShareMimeTypes: ['*/*'] },
      },
    ],
  ],
};

export default config;
