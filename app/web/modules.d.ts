/// <reference types="vite/client" />

declare module 'virtual:fonts' {
  const urlsByFamily: Record<string, string>;
  export default urlsByFamily;
}
