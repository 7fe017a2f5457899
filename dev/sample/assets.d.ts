declare module '*.mp4' {
  const asset: number;
  export default asset;
}

declare module '*.srt' {
  const asset: number;
  export default asset;
}

declare module '*.m4a' {
  const asset: number;
  export default asset;
}
