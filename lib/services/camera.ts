import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** A fraction of the camera's maximum zoom, from 0 to 1. */
  zoom: number;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Reads the permission without prompting. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
