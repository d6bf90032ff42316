// Metro resolves each asset import to a module ID in its asset registry.
declare module '*.webp' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.mp4' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.tflite' {
  const moduleId: number;
  export default moduleId;
}
