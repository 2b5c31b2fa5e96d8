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

// These paths hold from the dev workspace too, which shares this configuration.
const ICON = '../app/assets/images/icon.png';
const MARK = '../app/assets/images/mark.png';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Folio uses the camera to scan paper. The pictures stay on this phone.',
    NSPhotoLibraryUsageDescription: 'Folio imports the photos that you choose.',
    NSFaceIDUsageDescription: 'Folio uses Face ID for its app lock.',
  },
  de: {
    NSCameraUsageDescription:
      'Folio nutzt die Kamera, um Papier zu scannen. Die Bilder bleiben auf diesem Telefon.',
    NSPhotoLibraryUsageDescription: 'Folio importiert die Fotos, die Sie auswählen.',
    NSFaceIDUsageDescription: 'Folio nutzt Face ID für die App-Sperre.',
  },
};

/** Apple's reason codes, as our libraries declare them, and 1C8F.1 for the share extension's app group. */
const REASONS_BY_API = {
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1', '1C8F.1'],
};

/** The install id, the subscription, an address for receipts, and text for AI, which the model provider keeps for a time. */
const COLLECTED_DATA = [
  'UserID',
  'PurchaseHistory',
  'ProductInteraction',
  'EmailAddress',
  'OtherUserContent',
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
  icon: ICON,
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: IDENTIFIER,
    deploymentTarget: '18.0',
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: type !== 'OtherUserContent',
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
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
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: ACCENT },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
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
    '../app/plugins/with-fresh-intent',
    '../app/plugins/without-push',
    ['expo-notifications', { icon: MARK, color: ACCENT }],
    ['expo-splash-screen', { image: MARK, imageWidth: 220, backgroundColor: ACCENT }],
    ['react-native-localize', { locales: ['en', 'de'] }],
    [
      'expo-camera',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-image-picker', { microphonePermission: false }],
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
