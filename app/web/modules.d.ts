/// <reference types="vite/client" />

declare module 'virtual:fonts' {
  const faces: {family: string; url: string; unicodeRange?: string; rare?: boolean}[];
  export default faces;
}
