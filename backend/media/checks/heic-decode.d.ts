declare module 'heic-decode' {
  interface Picture {
    width: number;
    height: number;
    /** RGBA, already upright. */
    decode(): Promise<{ data: Uint8ClampedArray }>;
  }
  const heic: {
    all(input: {
      buffer: Uint8Array;
    }): Promise<Picture[] & { dispose(): void }>;
  };
  export default heic;
}
