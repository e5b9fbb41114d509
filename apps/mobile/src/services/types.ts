import type { ComponentType, Ref } from 'react';
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native';
import type { ReactNativeModalDateTimePickerProps } from 'react-native-modal-datetime-picker';

export type Unsubscribe = () => void;

export interface SecureStoreService {
  getItem: (key: string) => Promise<string | null>;
  /** `value` must stay under 2 KB, the limit of some iOS keychains. */
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export type Socket = Pick<WebSocket, 'send' | 'close'> & {
  onopen: ((event: Event) => void) | null;
  onmessage: ((event: MessageEvent) => void) | null;
  onclose: ((event: CloseEvent) => void) | null;
};

/** Never throws: a report that cannot be delivered is dropped. */
export interface CrashReporterService {
  setUserId: (userId: string | null) => void;
  recordError: (error: unknown) => void;
}

export interface HapticsService {
  notifySuccess: () => void;
  notifyError: () => void;
  /** For picking up or dropping a dragged item, and for the shutter. */
  playImpact: () => void;
  playSelection: () => void;
}

export type DateTimePickerProps = ReactNativeModalDateTimePickerProps;

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** A file on the device. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SelfieViewHandle {
  /** Resolves with a downscaled JPEG in the cache directory, which the system may purge. */
  captureSelfie: () => Promise<LocalFile>;
}

export interface SelfieViewProps {
  ref?: Ref<SelfieViewHandle>;
  style?: StyleProp<ViewStyle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface BarcodeScannerViewProps {
  style?: StyleProp<ViewStyle>;
  /** Called once per presentation of a barcode, not once per camera frame. */
  onScan: (barcode: string) => void;
  onError?: (error: Error) => void;
}

export interface CameraService {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
  SelfieView: ComponentType<SelfieViewProps>;
  BarcodeScannerView: ComponentType<BarcodeScannerViewProps>;
}

/** `approximate`: granted without precise location. `disabled`: location is off for the whole device. */
export type LocationPermissionStatus = PermissionStatus | 'approximate' | 'disabled';

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Position extends Coordinate {
  accuracyM: number | null;
  isMocked: boolean;
}

export interface LocationService {
  getPermission: () => Promise<LocationPermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<LocationPermissionStatus>;
  /** Resolves with a fresh high-accuracy fix, and rejects when none arrives before the timeout. */
  getPosition: () => Promise<Position>;
  watchPosition: (onPosition: (position: Position) => void, onError: (error: unknown) => void) => Unsubscribe;
}

export interface MapCircle extends Coordinate {
  id: string;
  name: string;
  radiusM: number;
}

export interface GeofenceMapProps {
  circles: readonly MapCircle[];
  /** The viewport fits this circle and `position`. Defaults to every circle. */
  focusedCircleId?: string;
  position?: Coordinate | null;
  /** Makes the map pannable, and reports the coordinate of a tap. */
  onSelectCoordinate?: (coordinate: Coordinate) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export interface SystemService {
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Resolves with false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  /** Resolves with false when the device has no dialler. */
  dialPhoneNumber: (phoneNumber: string) => Promise<boolean>;
}

export interface FileService {
  /**
   * Moves `file` to storage that the system does not purge. Store the returned key rather than a URI:
   * iOS changes the app's directory on update.
   */
  persistFile: (file: LocalFile) => Promise<string>;
  /** Resolves with null when nothing is stored under `key`. */
  getPersistedFile: (key: string) => Promise<LocalFile | null>;
  /** Does nothing when nothing is stored under `key`. */
  deletePersistedFile: (key: string) => Promise<void>;
  /** Deletes a temporary file, such as a selfie that was not persisted. Does nothing when it is missing. */
  deleteFile: (file: LocalFile) => Promise<void>;
  /** Resolves with the value that the generated client takes for a multipart file field. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
}

export interface DocumentService {
  /** Resolves with a copy of the chosen `.xlsx` or `.csv` file, or null when the user cancels. */
  pickSpreadsheet: () => Promise<LocalFile | null>;
  /** Renders `html` as an A4 PDF. `name` includes the extension. */
  printToPdf: (options: { html: string; name: string }) => Promise<LocalFile>;
  /** Saves a response body (`responseType: 'arraybuffer'`) as a temporary file. `name` includes the extension. */
  saveBytes: (options: { bytes: ArrayBuffer | Uint8Array; name: string; mimeType: string }) => Promise<LocalFile>;
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  shareFile: (file: LocalFile) => Promise<void>;
}

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  /** The server's address, without the `/api/v1` base path. */
  apiUrl: string;
  secureStore: SecureStoreService;
  connectivity: ConnectivityService;
  createSocket: (url: string) => Socket;
  crashReporter: CrashReporterService;
  haptics: HapticsService;
  camera: CameraService;
  location: LocationService;
  system: SystemService;
  files: FileService;
  documents: DocumentService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The text input to use inside a bottom sheet, so that the sheet follows the keyboard. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
  /** Null on Android without a Google Maps key, where mounting a map crashes. */
  GeofenceMap: ComponentType<GeofenceMapProps> | null;
}
